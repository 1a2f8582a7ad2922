import { readFileSync } from 'node:fs';
import path from 'node:path';

export function getZwoFixturePath(name: string) {
  return path.join(__dirname, '../fixtures/zwo', `${name}.zwo`);
}

export function readZwoFixture(name: string) {
  return new Uint8Array(readFileSync(getZwoFixturePath(name)));
}

/** A workout file with `stepsXml` inside `<workout>` and `headerXml` before it. */
export function createZwoBytes(stepsXml: string, headerXml = '') {
  const xml = `<workout_file>${headerXml}<workout>${stepsXml}</workout></workout_file>`;
  return new TextEncoder().encode(xml);
}

export function createSteadyXml(length: number | string, power: number, attributesXml = '') {
  return `<SteadyState Duration="${length}" Power="${power}" ${attributesXml}/>`;
}
