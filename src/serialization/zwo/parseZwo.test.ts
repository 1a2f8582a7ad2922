import { createSteadyXml, createZwoBytes, readZwoFixture } from '@test/support/zwoFiles';

import { parseZwo } from './parseZwo';

const steadyXml = createSteadyXml(60, 1);

function parseParts(stepsXml: string, headerXml = '') {
  return parseZwo(createZwoBytes(stepsXml, headerXml), 'Morning ride.zwo');
}

function parseText(text: string) {
  return parseZwo(new TextEncoder().encode(text), 'file.zwo');
}

describe('name', () => {
  test.each([
    ['<name>Hills &amp; sprints</name>', 'Hills & sprints'],
    ['<name>Hills & sprints</name>', 'Hills & sprints'],
    ['<name>&#50616;&#45909;</name>', '언덕'],
    ['<name><![CDATA[5 < 6]]></name>', '5 < 6'],
    ['<name>\n  Over\n  under\n</name>', 'Over under'],
    ['<name>007</name>', '007'],
    ['<n>Short tag</n>', 'Short tag'],
  ])('reads %j as %j', (headerXml, expectedName) => {
    expect(parseParts(steadyXml, headerXml).value?.name).toBe(expectedName);
  });

  test('falls back to the file name without its extension', () => {
    expect(parseParts(steadyXml).value?.name).toBe('Morning ride');
  });

  test('is shortened to 40 characters', () => {
    expect(parseParts(steadyXml, `<name>${'가'.repeat(50)}</name>`).value?.name).toHaveLength(40);
  });
});

test.each([
  ['', 'cycling'],
  ['<sportType>bike</sportType>', 'cycling'],
  ['<SportType> RUN </SportType>', 'running'],
  ['<sportType>running</sportType>', 'running'],
])('reads the header %j as %s', (headerXml, expectedSport) => {
  expect(parseParts(steadyXml, headerXml).value?.sport).toBe(expectedSport);
});

test('reads a file with a BOM, mixed case, decimal commas and a corrupt description', () => {
  const { value } = parseZwo(readZwoFixture('irregularRide'), 'irregularRide.zwo');

  expect(value?.steps.flatMap((step) => step.phases)).toMatchObject([
    { length: 299.99997, power: 0.55 },
    { length: 600.00006, power: 0.89999998, cadenceRpm: null },
    { length: 300 },
  ]);
});

test('ignores text events between steps', () => {
  const { value } = parseParts(`<textevent message="Go" timeoffset="0"/>${steadyXml}`);

  expect(value?.steps).toMatchObject([{ stepNumber: 1 }]);
});

test('omits a step of length 0', () => {
  expect(parseParts(createSteadyXml(0, 1) + steadyXml).value?.steps).toHaveLength(1);
});

test('takes the midpoint of a power range and a cadence range', () => {
  const { value } = parseParts(
    '<SteadyState Duration="60" PowerLow="0.5" PowerHigh="1" CadenceLow="80" CadenceHigh="90"/>',
  );

  expect(value?.steps[0].phases).toMatchObject([{ power: 0.75, powerDelta: 0, cadenceRpm: 85 }]);
});

describe('problems', () => {
  test('reports an empty file', () => {
    expect(parseText('').problem).toEqual({ code: 'emptyFile' });
  });

  test.each(['{"templates":[]}', '<gpx><trk/></gpx>'])('%j is not a ZWO file', (text) => {
    expect(parseText(text).problem).toEqual({ code: 'notZwo' });
  });

  test.each([
    ['a step that is not closed', `<SteadyState Duration="60" Power="1">${steadyXml}`],
    ['a stray closing tag', `${steadyXml}</SteadyState>${steadyXml}`],
    ['a step without its opening bracket', steadyXml + steadyXml.slice(1)],
    ['a second workout', `${steadyXml}</workout><workout>${steadyXml}`],
  ])('rejects %s instead of dropping steps', (_description, stepsXml) => {
    expect(parseParts(stepsXml).problem).toEqual({ code: 'malformedXml' });
  });

  test('rejects a workout without steps', () => {
    expect(parseParts('').problem).toEqual({ code: 'noSteps' });
  });

  test('names an unknown step and its position', () => {
    const { problem } = parseZwo(readZwoFixture('unknownStep'), 'unknownStep.zwo');

    expect(problem).toEqual({ code: 'unknownStep', stepNumber: 2, tagName: 'HillClimb' });
  });

  test('quotes only the start of a long value', () => {
    const { problem } = parseParts(createSteadyXml('x'.repeat(5000), 1));

    expect(problem).toMatchObject({ value: `${'x'.repeat(30)}…` });
  });

  test('rejects a step inside another step', () => {
    const { problem } = parseParts(`<FreeRide Duration="60">${steadyXml}</FreeRide>`);

    expect(problem).toEqual({ code: 'unknownStep', stepNumber: 1, tagName: 'SteadyState' });
  });

  test.each([
    ['<sportType>swim</sportType>', { code: 'unsupportedSport', value: 'swim' }],
    ['<durationType>laps</durationType>', { code: 'unsupportedDurationType', value: 'laps' }],
  ])('rejects the header %s', (headerXml, expectedProblem) => {
    expect(parseParts(steadyXml, headerXml).problem).toEqual(expectedProblem);
  });

  test.each([
    ['<SteadyState Distance="400" Power="1"/>', 'Duration'],
    ['<SteadyState Duration="60" Zone="2"/>', 'Power'],
    ['<IntervalsT OnDuration="60" OffDuration="60" OnPower="1"/>', 'OffPower'],
  ])('reports that %s has no %s', (stepXml, attribute) => {
    expect(parseParts(stepXml).problem).toMatchObject({ code: 'missingAttribute', attribute });
  });

  test.each([
    [createSteadyXml('5:00', 1), 'Duration', '5:00'],
    [createSteadyXml(-60, 1), 'Duration', '-60'],
    [createSteadyXml('5,400', 1), 'Duration', '5,400'],
    [createSteadyXml(60, 250), 'Power', '250'],
    [createSteadyXml(60, 1, 'Repeat="1.5"'), 'Repeat', '1.5'],
  ])('reports that %s has an invalid %s', (stepXml, attribute, value) => {
    expect(parseParts(stepXml).problem).toMatchObject({
      code: 'invalidAttribute',
      attribute,
      value,
    });
  });
});
