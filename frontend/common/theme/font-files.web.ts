// Latin alone, and compressed. Other scripts fall to the system's faces, as Japanese does.
export { default as ADLaMDisplay } from "@fontsource/adlam-display/files/adlam-display-latin-400-normal.woff2";
export { default as Roboto } from "@fontsource/roboto/files/roboto-latin-400-normal.woff2";
export { default as RobotoMedium } from "@fontsource/roboto/files/roboto-latin-500-normal.woff2";
