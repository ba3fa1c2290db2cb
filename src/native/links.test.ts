import { DeviceEventEmitter, Linking } from 'react-native';
import { storePendingLink } from '../../test/native/appModules';
import { describePlatform } from '../../test/native/describePlatform';
import { createLinks } from './links';

const LOG_VISIT_URL = 'platemark://log-visit';
const DESTINATION = { lat: 41.884, lng: -87.643 };

const getInitialUrl = jest.spyOn(Linking, 'getInitialURL');
const openUrl = jest.spyOn(Linking, 'openURL');
const listener = jest.fn();
const unsubscribes: (() => void)[] = [];

jest
  .spyOn(Linking, 'addEventListener')
  .mockImplementation((type, handler) =>
    DeviceEventEmitter.addListener(type, handler),
  );

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const emitUrl = (url: string) => DeviceEventEmitter.emit('url', { url });

async function subscribeListener(links = createLinks()) {
  const unsubscribe = links.subscribe(listener);
  unsubscribes.push(unsubscribe);
  await flushPromises();
  return unsubscribe;
}

beforeEach(() => {
  listener.mockClear();
  getInitialUrl.mockResolvedValue(null);
});

afterEach(() => unsubscribes.splice(0).forEach(unsubscribe => unsubscribe()));

it('reports nothing after a launch without a link', async () => {
  await subscribeListener();

  expect(listener).not.toHaveBeenCalled();
});

it('reports the launch link once across subscriptions', async () => {
  getInitialUrl.mockResolvedValue(LOG_VISIT_URL);
  const links = createLinks();
  const unsubscribe = await subscribeListener(links);

  unsubscribe();
  await subscribeListener(links);

  expect(listener.mock.calls).toEqual([[LOG_VISIT_URL]]);
});

it('reports a later link each time it is opened', async () => {
  await subscribeListener();

  emitUrl(LOG_VISIT_URL);
  emitUrl(LOG_VISIT_URL);

  expect(listener.mock.calls).toEqual([[LOG_VISIT_URL], [LOG_VISIT_URL]]);
});

it('keeps the links that arrive before the subscription, in order', async () => {
  getInitialUrl.mockResolvedValue(LOG_VISIT_URL);
  const links = createLinks();
  await flushPromises();
  emitUrl('platemark://list?d=eJw');

  await subscribeListener(links);

  expect(listener.mock.calls).toEqual([
    [LOG_VISIT_URL],
    ['platemark://list?d=eJw'],
  ]);
});

it('rejects when no app can open a URL', async () => {
  openUrl.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(createLinks().openUrl('maps:')).rejects.toThrow('Unable');
});

describePlatform('ios', () => {
  it('reports the link of an App Intent that launched the app', async () => {
    storePendingLink(LOG_VISIT_URL);

    await subscribeListener();

    expect(listener.mock.calls).toEqual([[LOG_VISIT_URL]]);
  });

  it('reports the link of a later App Intent once', async () => {
    await subscribeListener();

    storePendingLink(LOG_VISIT_URL);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[LOG_VISIT_URL]]);
  });

  it('opens directions in Apple Maps', async () => {
    await createLinks().openDirections(DESTINATION, 'Avec');

    expect(openUrl).toHaveBeenLastCalledWith(
      'https://maps.apple.com/?daddr=41.884000,-87.643000',
    );
  });
});

describePlatform('android', () => {
  it("opens directions with the place's name as a literal label", async () => {
    await createLinks().openDirections(DESTINATION, 'Q&A (West)');

    expect(openUrl).toHaveBeenLastCalledWith(
      'geo:41.884000,-87.643000?q=41.884000,-87.643000(Q%26A%20%28West%29)',
    );
  });
});
