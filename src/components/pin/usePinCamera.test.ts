import { act, renderHook } from '@testing-library/react-native';
import type { Camera } from '../../domain/geo';
import { usePinCamera } from './usePinCamera';

const INITIAL_CAMERA: Camera = { center: { lat: 41.9, lng: -87.6 }, zoom: 16 };
const DEVICE_CAMERA: Camera = { center: { lat: 48.8, lng: 2.3 }, zoom: 16 };

it('follows a new start camera while the map is at rest', () => {
  const { result, rerender } = renderHook(usePinCamera, {
    initialProps: INITIAL_CAMERA,
  });

  rerender(DEVICE_CAMERA);

  expect(result.current.targetCamera).toBe(DEVICE_CAMERA);
});

it('does not interrupt a drag for a new start camera', () => {
  const { result, rerender } = renderHook(usePinCamera, {
    initialProps: INITIAL_CAMERA,
  });
  act(() => result.current.handleMovingChange(true));

  rerender(DEVICE_CAMERA);

  expect(result.current.targetCamera).toBe(INITIAL_CAMERA);
});
