export { ADLaMDisplay_400Regular as ADLaMDisplay } from "@expo-google-fonts/adlam-display/400Regular";
export { Roboto_400Regular as Roboto } from "@expo-google-fonts/roboto/400Regular";
export { Roboto_500Medium as RobotoMedium } from "@expo-google-fonts/roboto/500Medium";
