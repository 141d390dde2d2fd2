import TextRecognition from "@react-native-ml-kit/text-recognition";
import { fireEvent, screen } from "@testing-library/react-native";
import { requestCameraPermissionsAsync } from "expo-image-picker";

import { disk, steps } from "./app";
import { camera } from "./camera";

beforeEach(() => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  TextRecognition.recognize.mockReset().mockRejectedValue(new Error("not linked"));
});

let photoNumber = 0;
export async function photoInCache() {
  const bytes = await steps.photo();
  return { bytes, uri: disk.drop(`${++photoNumber}.jpg`, bytes), width: 3024, height: 4032 };
}

/** The camera hands its photo over once `developed` has resolved. */
export async function shoot(developed?: Promise<unknown>) {
  const photo = await photoInCache();
  camera.takePictureAsync.mockImplementationOnce(async () => (await developed, photo));
  const saving = fireEvent.press(await screen.findByRole("button", { name: "Take a photo", disabled: false }));
  if (!developed) await saving;
  return photo;
}
