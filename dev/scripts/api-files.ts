import path from "node:path";

import openapiTS, { astToString, COMMENT_HEADER } from "openapi-typescript";
import ts from "typescript";

import { getDevelopmentEnvironment, ROOT_DIRECTORY, runPython } from "./server-environment";

export interface GeneratedFile {
  filePath: string;
  content: string;
}

/** Derives the OpenAPI file from the serializers, and the API types from it. A warning fails. */
export async function generateApiFiles(): Promise<GeneratedFile[]> {
  const openApiText = await runPython(
    ["manage.py", "spectacular", "--validate", "--fail-on-warn"],
    getDevelopmentEnvironment(),
  );
  const typeNodes = await openapiTS(openApiText, {
    transform: (schema) =>
      schema.format === "binary" ? ts.factory.createTypeReferenceNode("Uint8Array") : undefined,
  });
  return [
    { filePath: path.join(ROOT_DIRECTORY, "server/openapi.yaml"), content: openApiText },
    {
      filePath: path.join(ROOT_DIRECTORY, "core/src/api/schema.ts"),
      content: COMMENT_HEADER + astToString(typeNodes),
    },
  ];
}
