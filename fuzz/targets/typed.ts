import type { Endpoint } from "@expense/domain/api/endpoint";
import { dayInput, yenInput } from "@expense/domain/inputs";
import fc from "fast-check";
import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { z } from "zod";

import { AWKWARD, isStorable, spelled, stretched, type Repeat } from "../target";

/** Fastify's limit on a request's body. */
const LONGEST_TEXT = 1024 * 1024;
const API_FOLDER = new URL("../../domain/src/api/", import.meta.url);

const PIECES = `0 1 2 9 12 31 000 2026 １ ９ , 、 . - ー / ¥ \\ 円 金 也 年 月 日 元 令和 R H T ( ) @ a ß ア ｶﾞ あ ㈱ e example.com`;
const piece = fc.oneof({ arbitrary: fc.constantFrom(...PIECES.split(" ")), weight: 3 }, fc.constantFrom(...AWKWARD));
const ACCEPTED = ["2026/1/6", "令和8年 1月 6日(火)", "¥3,300-", "T7000012050002", "ab@example.com", "012345", "ヤマダ"];

/** The schemas of single values inside `schema`, each with the name of one field that has it. */
function valuesIn(schema: z.core.$ZodType | undefined, name: string): [z.core.$ZodType, string][] {
  if (schema instanceof z.ZodObject) return Object.entries(schema.shape).flatMap(([key, each]) => valuesIn(each, key));
  if (schema instanceof z.ZodArray) return valuesIn(schema.element, name);
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) return valuesIn(schema.unwrap(), name);
  return schema ? [[schema, name]] : [];
}

/** Every value that any request may carry, so that a new field is fuzzed without being listed. */
async function typedValues() {
  const files = readdirSync(API_FOLDER).filter((file) => /^[\w-]+\.ts$/.test(file));
  const modules: object[] = await Promise.all(files.map((file) => import(new URL(file, API_FOLDER).href)));
  const exported = modules.flatMap(Object.values).flatMap((value) => [value, ...Object.values(value)]);
  const endpoints = exported.filter((value): value is Endpoint => typeof value?.path === "string");
  const parts = endpoints.flatMap(({ params, query, body }) => [params, query, body]);
  const values = new Map(parts.flatMap((part) => valuesIn(part, "body")));
  assert(values.has(yenInput) && values.has(dayInput), "the endpoints were not found");
  return values;
}

const digitsOf = (text: string) => text.normalize("NFKC").replace(/\D/g, "");

function checkMeaning(text: string) {
  const day = dayInput.safeParse(text).data;
  if (day) assert.equal(new Date(day).toISOString().slice(0, 10), day);
  // No digit that was typed is dropped or added, but for zeros before the amount or after its point.
  const yen = yenInput.safeParse(text).data;
  if (yen) assert.match(digitsOf(text), new RegExp(`^0*${yen}${/[.．]/.test(text) ? "0{0,2}" : ""}$`));
}

export default async function typed(scale: number) {
  const values = await typedValues();
  const insertion = fc.oneof(
    piece.map((once): Repeat[] => [[once, 1]]),
    stretched(piece, (LONGEST_TEXT * scale) / 3),
  );
  return {
    inputs: fc.record({
      start: fc.constantFrom("", ...ACCEPTED),
      insertions: fc.array(fc.tuple(fc.nat(16), insertion), { maxLength: 3 }),
    }),
    check({ start, insertions }: { start: string; insertions: [number, Repeat[]][] }) {
      const text = insertions.reduce(
        (typed, [at, more]) => typed.slice(0, at) + spelled(more) + typed.slice(at),
        start,
      );
      checkMeaning(text);
      for (const [schema, name] of values) {
        const { success, data } = z.safeParse(schema, text);
        if (!success || data === text || data === null) continue;
        // A form parses what was typed, and the server parses the form's result, which a query carries as text.
        assert.deepEqual(z.safeParse(schema, String(data)).data, data, `${name} changes when parsed again`);
        assert(isStorable(String(data)), `${name} cannot be stored`);
      }
    },
  };
}
