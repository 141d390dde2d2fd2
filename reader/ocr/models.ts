import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { InferenceSession, Tensor } from "onnxruntime-node";

// The same path leads to the models from this file and from the server's bundle.
const FOLDER = new URL("../../reader/models/", import.meta.url);

// Threads help these small models little. The pool runs one worker a core instead.
const OPTIONS = { intraOpNumThreads: 1, interOpNumThreads: 1, enableMemPattern: false, logSeverityLevel: 3 } as const;

async function load() {
  const open = (name: string, enableCpuMemArena: boolean) =>
    InferenceSession.create(fileURLToPath(new URL(name, FOLDER)), { ...OPTIONS, enableCpuMemArena });
  const [detector, recogniser, characters] = await Promise.all([
    // An arena would keep for good the memory that the largest page needed.
    open("detector.onnx", false),
    open("recogniser.onnx", true),
    readFile(new URL("characters.txt", FOLDER), "utf8"),
  ]);
  // Class 0 is the blank between characters.
  return { detector, recogniser, characters: ["", ...characters.split(/\r?\n/)] };
}

let loading: ReturnType<typeof load> | undefined;

export const loadModels = () => (loading ??= load());

/** Runs a model on a grey image. Both models take three channels from -1 to 1. */
export async function runModel(session: InferenceSession, grey: Float32Array, width: number, height: number) {
  const input = new Float32Array(3 * grey.length);
  for (let at = 0; at < grey.length; at++) input[at] = grey[at]! / 127.5 - 1;
  input.copyWithin(grey.length, 0, grey.length).copyWithin(2 * grey.length, 0, grey.length);
  const outputs = await session.run({ [session.inputNames[0]!]: new Tensor(input, [1, 3, height, width]) });
  const { data, dims } = outputs[session.outputNames[0]!]!;
  return { data: data as Float32Array, dims };
}
