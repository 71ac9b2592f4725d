import { describeProject } from '../../../functions/src/operator/openProject';

test('a project without an emulator is described as live', () => {
  expect(describeProject('dastak-shop', undefined)).toBe('dastak-shop (live)');
});

test('a demo project without an emulator is refused', () => {
  expect(() => describeProject('demo-dastak', undefined)).toThrow('FIRESTORE_EMULATOR_HOST');
});
