/// <reference types="nativewind/types" />
/// <reference types="expo/types" />

declare module "*.woff2" {
  const address: string;
  export default address;
}
