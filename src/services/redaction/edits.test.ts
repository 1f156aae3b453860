import { createSuggestion, WHOLE_CROP } from '../../../test/support/coverFixtures';
import { applyPreset, drawRegion, EMPTY_EDITS, setRegionsHidden } from './edits';
import { listExposingFields } from './fields';
import { addSuggestions } from './suggestions';

const NUMBER_BOX = { x: 500, y: 500, width: 200, height: 40 };
const EMPTY_BOX = { x: 900, y: 800, width: 100, height: 50 };

const frontSuggestions = [
  createSuggestion('name'),
  createSuggestion('photo'),
  createSuggestion('personalNumber', { box: NUMBER_BOX, valueKey: '99999999R' }),
  createSuggestion('signature'),
  createSuggestion('can'),
];
const backSuggestions = [
  createSuggestion('mrz', { repeatedLabels: ['name', 'personalNumber'] }),
  createSuggestion('text', { valueKey: '99999999R' }),
  createSuggestion('photo'),
];

const addFront = (edits) => addSuggestions(edits, 'front', WHOLE_CROP, frontSuggestions);
const addBack = (edits) => addSuggestions(edits, 'back', WHOLE_CROP, backSuggestions);
const defaultEdits = addBack(addFront(EMPTY_EDITS));

function setHidden(edits, label, isHidden) {
  const region = edits.regions.find((candidate) => candidate.label === label);
  return setRegionsHidden(edits, [region.id], isHidden);
}

function listHidden(edits) {
  return edits.regions.filter((region) => region.isHidden).map((region) => region.label);
}

describe('suggestions', () => {
  test('only the signature, the card access number and the zone start hidden', () => {
    expect(listHidden(defaultEdits)).toEqual(['signature', 'can', 'mrz']);
  });

  test('a later side hides its repeats of hidden values', () => {
    const edits = addBack(setHidden(addFront(EMPTY_EDITS), 'personalNumber', true));

    expect(listHidden(edits)).toContain('text');
  });

  test('a suggestion that arrives under a drawn box starts hidden', () => {
    const edits = addFront(drawRegion(EMPTY_EDITS, 'front', WHOLE_CROP, NUMBER_BOX));

    expect(listHidden(edits)).toContain('personalNumber');
  });

  test('a second detection that finds nothing keeps every hidden region', () => {
    const edits = addSuggestions(defaultEdits, 'front', WHOLE_CROP, []);

    expect(listHidden(edits)).toEqual(listHidden(defaultEdits));
  });

  test('a second detection with the same result adds no duplicates', () => {
    expect(addFront(defaultEdits).regions).toHaveLength(defaultEdits.regions.length);
  });

  test('a page full of text keeps its zone and room to draw', () => {
    const suggestions = [...Array(2000).fill(createSuggestion('text')), createSuggestion('mrz')];

    const edits = addSuggestions(EMPTY_EDITS, 'front', WHOLE_CROP, suggestions);

    expect([edits.regions.length, listHidden(edits)]).toEqual([180, ['mrz']]);
  });
});

describe('repeats', () => {
  test('hiding a field hides it on both sides', () => {
    const hidden = listHidden(setHidden(defaultEdits, 'photo', true));

    expect(hidden.filter((label) => label === 'photo')).toHaveLength(2);
  });

  test('hiding a value hides the zone that repeats it', () => {
    const edits = setHidden(setHidden(defaultEdits, 'mrz', false), 'name', true);

    expect(listHidden(edits)).toContain('mrz');
  });

  test('revealing a value reveals equal text but not the zone', () => {
    const edits = setHidden(
      setHidden(defaultEdits, 'personalNumber', true),
      'personalNumber',
      false,
    );

    expect(listHidden(edits)).toEqual(listHidden(defaultEdits));
  });

  test('drawing over a value hides its repeats', () => {
    expect(listHidden(drawRegion(defaultEdits, 'front', WHOLE_CROP, NUMBER_BOX))).toContain('text');
  });

  test('a revealed zone that repeats a hidden value is reported', () => {
    const edits = setHidden(setHidden(defaultEdits, 'name', true), 'mrz', false);

    expect(listExposingFields(edits.regions)).toEqual(['mrz']);
  });
});

describe('presets', () => {
  test.each(['landlord', 'hotel', 'carRental'])(
    '%s hides the defaults and shows the name',
    (name) => {
      const changed = setHidden(setHidden(defaultEdits, 'name', true), 'mrz', false);

      const hidden = listHidden(applyPreset(changed, name));

      expect(hidden).toEqual(expect.arrayContaining(['signature', 'can', 'mrz']));
      expect(hidden).not.toContain('name');
    },
  );

  test('a preset keeps drawn boxes', () => {
    const edits = applyPreset(drawRegion(defaultEdits, 'front', WHOLE_CROP, EMPTY_BOX), 'hotel');

    expect(listHidden(edits)).toContain('drawn');
  });

  test('a preset never reveals a value under a drawn box in its repeats', () => {
    const drawn = drawRegion(defaultEdits, 'front', WHOLE_CROP, NUMBER_BOX);

    expect(listHidden(applyPreset(drawn, 'hotel'))).toContain('text');
  });

  test('changing a field makes the preset custom', () => {
    expect(setHidden(applyPreset(defaultEdits, 'hotel'), 'name', true).presetName).toBe('custom');
  });
});

test('a side takes 200 regions and no more', () => {
  let edits = EMPTY_EDITS;
  for (let index = 0; index < 201; index++)
    edits = drawRegion(edits, 'front', WHOLE_CROP, EMPTY_BOX);

  expect(edits.regions).toHaveLength(200);
});
