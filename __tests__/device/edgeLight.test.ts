import { edgeLightModule } from '../../modules/edge-light';
import { edgeLight } from '../../src/device/edgeLight';

jest.mock('../../modules/edge-light', () => ({
  edgeLightModule: { canDrawOverlays: jest.fn(), showGlow: jest.fn() },
}));

const GLOW = { color: '#F05442', depthDp: 30, fadeInMs: 600, holdMs: 1600, fadeOutMs: 800 };

beforeEach(() => jest.clearAllMocks());

it('shows the glow with the overlay permission', async () => {
  jest.mocked(edgeLightModule.canDrawOverlays).mockResolvedValue(true);
  await edgeLight.showGlow(GLOW);
  expect(edgeLightModule.showGlow).toHaveBeenCalledWith(GLOW);
});

it('skips the glow without the overlay permission', async () => {
  jest.mocked(edgeLightModule.canDrawOverlays).mockResolvedValue(false);
  await edgeLight.showGlow(GLOW);
  expect(edgeLightModule.showGlow).not.toHaveBeenCalled();
});
