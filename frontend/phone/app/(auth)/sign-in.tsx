export { SignInScreen as default } from "@expense/common/sign-in/SignInScreen";
