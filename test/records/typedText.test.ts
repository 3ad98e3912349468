import { createScene } from './scene';

let scene;

beforeEach(async () => {
  scene = await createScene();
});

/** Returns what the box shows, without a date, after `text` is typed and the box is left. */
function enterText(fieldId, text) {
  scene.typeValues('CW-F', { [fieldId]: text });
  return scene.readBox('CW-F', fieldId).text.replace(/^Jan\s\d+\s/, '');
}

describe('a time', () => {
  const fieldId = 'benchmarks.gasOff';

  it.each([
    ['1430', '14:30'],
    ['930', '09:30'],
    ['14.30', '14:30'],
    ['14 30', '14:30'],
    [' 9:05 ', '09:05'],
    ['0005', '00:05'],
    ['2400', '00:00'],
    ['1430 hrs', '14:30'],
    ['2:30 pm', '14:30'],
    ['2:30\u202FPM', '14:30'],
    ['230p', '14:30'],
    ['2 p.m.', '14:00'],
    ['12:15 am', '00:15'],
    ['12:15 pm', '12:15'],
    ['１４：３０', '14:30'],
  ])('typed as "%s" becomes %s', (text, expected) => {
    expect(enterText(fieldId, text)).toBe(expected);
  });

  it.each(['', '14', '2401', '2560', '9:5', '14:30 am', 'about 1430', '14300'])(
    'typed as "%s" stays as typed',
    text => {
      expect(enterText(fieldId, text)).toBe(text);
    },
  );
});

describe('a count', () => {
  const fieldId = 'closeout.displaced';

  it.each([
    ['0', '0'],
    [' 12 ', '12'],
    ['1,200', '1200'],
    ['1 200', '1200'],
  ])('typed as "%s" becomes %s', (text, expected) => {
    expect(enterText(fieldId, text)).toBe(expected);
  });

  it.each(['', 'unk', '~12', '2 3', '1,5', '1.5', '-2'])('typed as "%s" stays as typed', text => {
    expect(enterText(fieldId, text)).toBe(text);
  });
});

it('keeps the leading zeros of an identifier', () => {
  expect(enterText('sizeUp.channel', '0930')).toBe('0930');
});
