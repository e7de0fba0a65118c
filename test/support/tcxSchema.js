import { readFileSync } from 'node:fs';
import { memoryPages, validateXML } from 'xmllint-wasm';
import { outsidePath } from './outsideFiles';

const schemaFile = (fileName) => ({
  fileName,
  contents: readFileSync(outsidePath('schemas', fileName), 'utf8'),
});

/** What Garmin's schemas find wrong with some TCX documents. */
export async function schemaErrors(...documents) {
  const { errors } = await validateXML({
    xml: documents.map((contents, index) => ({ fileName: `${index}.tcx`, contents })),
    schema: schemaFile('tcx-with-extensions.xsd'),
    preload: ['TrainingCenterDatabasev2.xsd', 'ActivityExtensionv2.xsd'].map(schemaFile),
    maxMemoryPages: memoryPages.GiB,
  });
  return errors.slice(0, 5).map((error) => error.rawMessage);
}
