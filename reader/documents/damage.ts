import { Refusal } from "@expense/domain/errors";

/** Runs a decoder. Whatever it cannot decode is a damaged file. */
export async function refusingDamage<T>(decode: () => Promise<T>): Promise<T> {
  try {
    return await decode();
  } catch (cause) {
    throw cause instanceof Refusal ? cause : Object.assign(new Refusal("file_damaged"), { cause });
  }
}
