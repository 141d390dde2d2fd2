import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { join } from "node:path";

import { packagePath } from "../paths";

const BUILT_FILE = /^\/\w+\/(_expo|assets)\//;

/** Serves the browser builds. Each is a single page, so a path that is no file is one of its screens. */
export async function serveClients(app: FastifyInstance, clients: string[]) {
  for (const client of clients) {
    const root = packagePath(join("dist", client));
    await app.register(
      async (scope) => {
        await scope.register(fastifyStatic, { root, preCompressed: true, suppressWarning: true, logLevel: "warn" });
        scope.addHook("onSend", async (request, reply) => {
          // Built files carry a hash of their content in their names.
          const lasting = reply.statusCode === 200 && BUILT_FILE.test(request.url);
          reply.header("cache-control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
        });
        scope.setNotFoundHandler((request, reply) =>
          request.method === "GET" && !BUILT_FILE.test(request.url)
            ? reply.code(200).sendFile("index.html")
            : reply.code(404).send(),
        );
      },
      { prefix: `/${client}` },
    );
  }
  app.get("/", (_request, reply) => reply.redirect("/web/"));
}
