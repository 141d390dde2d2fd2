import swagger from "@fastify/swagger";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

const BINARY = { type: "string", format: "binary" };

/** Serves a document made from the endpoint declarations. Call it before the routes are added. */
export async function serveOpenApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Expense Settlement", version: "1" },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const endpoint = input.route.config?.endpoint;
      if (!endpoint) return { schema: { hide: true }, url };
      const { upload, reply } = endpoint;
      const response = {
        ...(schema.response as object),
        ...(reply === "file" && { 200: { description: "The file", content: { "*/*": { schema: BINARY } } } }),
        ...(!reply && { 204: { description: "Done", type: "null" } }),
      };
      const form = upload && {
        consumes: ["multipart/form-data"],
        body: { type: "object", required: [upload], properties: { [upload]: BINARY } },
      };
      return { url, schema: { ...schema, ...form, response } };
    },
  });
  app.get("/openapi.json", async () => app.swagger());
}
