import { getFramingPosture } from './framing-posture';

test.each([
  ['squat', 'upright'],
  ['hang-clean', 'upright'],
  ['cable-crunch', 'upright'],
  ['hang-snatch', 'overhead'],
  ['handstand-push-up', 'overhead'],
  ['push-up', 'prone'],
  ['lying-leg-curl', 'prone'],
  ['bench-press', 'supine'],
])('the movement %s is framed as %s', (movementId, expectedPosture) => {
  expect(getFramingPosture(movementId)).toBe(expectedPosture);
});
