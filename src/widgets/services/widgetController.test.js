import { createFakeClock } from '../../../test/fakes/fakePlatform.js';
import { createFakeWidgets } from '../../../test/fakes/fakeWidgets.js';
import { createShare, FAMILY, MORGAN } from '../../../test/helpers/circleState.js';
import { ORIGIN, START_MS } from '../../../test/helpers/fixtures.js';
import { accountSlice, setUser } from '../../account/accountSlice.js';
import { createStore } from '../../app/createStore.js';
import { circleSlice, receiveCircle, receiveShares, switchUser } from '../../circle/circleSlice.js';
import { deviceSlice, setIsForeground } from '../../core/deviceSlice.js';
import { settingsSlice, setUnits } from '../../core/settingsSlice.js';
import { locationSlice, setPermission, setPosition } from '../../map/location/locationSlice.js';
import { recordingSlice, updateRecording } from '../../recording/recordingSlice.js';
import { formatClockTime } from '../../ui/formatTime.js';
import { setWidgetChoice, widgetsSlice } from '../widgetsSlice.js';
import { createWidgetController } from './widgetController.js';

let clock, widgets, dispatch, deliverFix;

beforeEach(() => {
  const store = createStore([
    accountSlice,
    circleSlice,
    deviceSlice,
    locationSlice,
    recordingSlice,
    settingsSlice,
    widgetsSlice,
  ]);
  clock = createFakeClock(() => START_MS);
  widgets = createFakeWidgets();
  dispatch = store.dispatch;
  const location = { addFixListener: (listener) => (deliverFix = listener) };
  createWidgetController({ store, location, platform: { clock, widgets } }).start();
});

describe('recording', () => {
  const startRecording = () =>
    dispatch(
      updateRecording({ status: 'recording', distanceM: 3620, gainM: 418, endedDurationS: 5040 }),
    );

  test('starts as not recording, and opens the map', () => {
    expect(widgets.content).toMatchObject({ status: 'notRecording', url: 'headland://map' });
  });

  test('shows the statistics in the chosen units', () => {
    startRecording();
    dispatch(setUnits('imperial'));
    expect(widgets.content).toMatchObject({
      status: 'recording',
      title: '2.25 mi',
      stats: [{ value: '1:24 h' }, { value: '1,371 ft' }],
    });
  });

  test('shows a pause at once', () => {
    startRecording();
    dispatch(updateRecording({ status: 'paused' }));
    expect(widgets.content).toMatchObject({ status: 'paused', heading: 'Paused' });
  });

  test('throttles the updates from fixes', async () => {
    startRecording();
    widgets.updateCount = 0;
    for (let timeS = 1; timeS <= 120; timeS += 1) {
      clock.advanceTime(1000);
      dispatch(updateRecording({ distanceM: timeS * 20 }));
      await deliverFix();
    }
    expect(widgets.updateCount).toBe(4);
  });

  test('updates on a return to the foreground', () => {
    startRecording();
    dispatch(updateRecording({ distanceM: 5000 }));
    dispatch(setIsForeground(true));
    expect(widgets.content.title).toBe('5.00 km');
  });
});

describe('circle', () => {
  const deliverCircle = (circle) => dispatch(receiveCircle({ circle, nowMs: START_MS }));
  const deliverShares = (sharesByUserId) =>
    dispatch(receiveShares({ sharesByUserId, nowMs: START_MS }));

  beforeEach(() => {
    [setWidgetChoice('circle'), setUser(MORGAN), switchUser(MORGAN.uid)].forEach(dispatch);
    dispatch(setPosition(ORIGIN));
    deliverCircle(FAMILY);
  });

  test('shows the nearest member with a clock time, and opens that member', () => {
    const seenAtMs = START_MS - 600_000;
    deliverShares({
      jo: createShare({ northM: 2400 }),
      sam: createShare({ northM: 90, seenAtMs }),
    });
    expect(widgets.content).toMatchObject({
      title: 'Sam',
      stats: [{ label: 'Last seen', value: formatClockTime(seenAtMs) }, { value: '90 m' }],
      url: 'headland://circle/sam',
    });
  });

  test('follows snapshots at the update interval', () => {
    deliverShares({ jo: createShare({ northM: 100 }) });
    deliverShares({ jo: createShare({ northM: 200 }) });
    deliverShares({ jo: createShare({ northM: 300 }) });
    expect(widgets.content.stats[1].value).toBe('200 m');

    clock.advanceTime(60_000);
    deliverShares({ jo: createShare({ northM: 400 }) });
    expect(widgets.content.stats[1].value).toBe('400 m');
  });

  test('prefers a member who shares to a paused one', () => {
    deliverShares({ jo: createShare({ isPaused: true }), sam: createShare({ northM: 9000 }) });
    expect(widgets.content.title).toBe('Sam');
  });

  test('shows a pause of the only seen member at once', () => {
    deliverShares({ jo: createShare() });
    deliverShares({ jo: createShare({ isPaused: true }) });
    expect(widgets.content).toMatchObject({ status: 'memberPaused', title: 'Jo' });
  });

  test('shows that no member has shared', () => expect(widgets.content.status).toBe('noMember'));

  test('shows that there is no circle', () => {
    deliverCircle(null);
    expect(widgets.content).toMatchObject({ status: 'noCircle', url: 'headland://circle' });
  });

  test('hides the members when location is refused', () => {
    deliverShares({ jo: createShare() });
    dispatch(setPermission({ level: 'denied' }));
    expect(widgets.content.status).toBe('noLocation');
  });

  test('clears circle data at sign-out', () => {
    deliverShares({ jo: createShare() });
    [setUser(null), switchUser(null)].forEach(dispatch);
    expect(widgets.content.status).toBe('signedOut');
    expect(JSON.stringify(widgets.content)).not.toMatch(/Jo|jo|Family/);
  });
});
