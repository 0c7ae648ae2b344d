import { HOUR_MS, MINUTE_MS } from '../../../src/domain/calendar/duration';
import {
  getMinuteDetail,
  listLargestChanges,
  listMissingRanges,
  listShadedSpans,
  listTimeTicks,
  type Activity,
} from '../../../src/domain/statistics/indexTimeline';
import { loadIndexDetail } from '../../../src/store/queries/indexDetail';
import {
  createTestPhone,
  ESSENTIAL_APP,
  MANAGED_APP,
  NEUTRAL_APP,
} from '../../support/createTestPhone';

const toRange = (startMinute: number, endMinute: number) => ({
  startMs: startMinute * MINUTE_MS,
  endMs: endMinute * MINUTE_MS,
});

/** Returns a 60-minute timeline with a sample in each minute outside `gapMinutes`. */
function createTimeline(spans: [Activity, number, number][], gapMinutes = [0, 0]) {
  const samples = Array.from({ length: 60 }, (_, minute) => minute)
    .filter((minute) => minute < gapMinutes[0] || minute >= gapMinutes[1])
    .map((minute) => ({ minuteMs: minute * MINUTE_MS, value: 80 }));
  return {
    range: toRange(0, 60),
    samples,
    spans: spans.map(([activity, start, end]) => ({ activity, ...toRange(start, end) })),
    gaps: [],
  };
}

function listShadedMinutes(timeline) {
  return listShadedSpans(timeline).map(({ activity, startMs, endMs }) => [
    activity,
    startMs / MINUTE_MS,
    endMs / MINUTE_MS,
  ]);
}

describe('listShadedSpans', () => {
  it('merges a one-minute session into the rest around it', () => {
    const timeline = createTimeline([
      ['rest', 0, 24],
      ['managed', 24, 25],
      ['rest', 25, 60],
    ]);
    expect(listShadedMinutes(timeline)).toEqual([['rest', 0, 60]]);
  });

  it('shades short sessions that add up, by their most used grade', () => {
    const timeline = createTimeline([
      ['rest', 0, 21],
      ['neutral', 21, 22],
      ['managed', 22, 25],
      ['rest', 25, 60],
    ]);
    expect(listShadedMinutes(timeline)).toEqual([
      ['rest', 0, 20],
      ['managed', 20, 30],
      ['rest', 30, 60],
    ]);
  });

  it('leaves screen-on time without a session unshaded', () => {
    expect(listShadedMinutes(createTimeline([['essential', 0, 20]]))).toEqual([
      ['essential', 0, 20],
    ]);
  });

  it('ends a span at the first minute of a gap', () => {
    const timeline = createTimeline(
      [
        ['rest', 0, 23],
        ['rest', 26, 60],
      ],
      [23, 26],
    );
    expect(listShadedMinutes(timeline)).toEqual([
      ['rest', 0, 23],
      ['rest', 26, 60],
    ]);
  });
});

describe('listMissingRanges', () => {
  it.each([
    [0, 10],
    [20, 21],
    [50, 60],
  ])('finds the gap from minute %d to %d', (start, end) => {
    expect(listMissingRanges(createTimeline([], [start, end]))).toEqual([toRange(start, end)]);
  });

  it('is empty when every minute has a sample', () => {
    expect(listMissingRanges(createTimeline([]))).toEqual([]);
  });
});

describe('getMinuteDetail', () => {
  it('names the span that fills most of the minute', () => {
    const timeline = createTimeline([
      ['rest', 0, 5.25],
      ['managed', 5.25, 60],
    ]);
    expect(getMinuteDetail(timeline, 5 * MINUTE_MS)).toMatchObject({
      span: { activity: 'managed' },
    });
  });

  it('reports a gap without a stored cause for a minute without a sample', () => {
    expect(getMinuteDetail(createTimeline([], [0, 10]), 0)).toEqual({ kind: 'gap', cause: null });
  });

  it('takes the cause of a gap from the stored gap', () => {
    const gaps = [{ ...toRange(0, 10), cause: 'restore' }];
    const timeline = { ...createTimeline([], [0, 10]), gaps };
    expect(getMinuteDetail(timeline, 0)).toEqual({ kind: 'gap', cause: 'restore' });
  });
});

describe('listTimeTicks', () => {
  it('follows a time zone that is offset by half an hour', () => {
    const range = { startMs: 10 * MINUTE_MS, endMs: 24 * HOUR_MS };
    const ticksMs = listTimeTicks(range, { getUtcOffsetMinutes: () => 330 });
    expect(ticksMs.map((tickMs) => tickMs / HOUR_MS)).toEqual([0.5, 6.5, 12.5, 18.5]);
  });
});

describe('listLargestChanges', () => {
  async function listChanges(script) {
    const phone = await createTestPhone();
    script(phone);
    await phone.processUsage();
    const { timeline } = await phone.services.database.read(loadIndexDetail);
    const { drops, rises } = listLargestChanges(timeline);
    return { drops: drops.map(({ change }) => change), rises: rises.map(({ change }) => change) };
  }

  it('ranks sessions by their change and omits essential use', async () => {
    const { drops } = await listChanges((phone) => {
      phone.runApp(NEUTRAL_APP, 20);
      phone.runApp(ESSENTIAL_APP, 40);
      phone.runApp(MANAGED_APP, 30);
    });
    expect(drops).toEqual([-9, -2]);
  });

  it('counts a rest only until the index reaches 99', async () => {
    const { rises } = await listChanges((phone) => phone.keepScreenOff(480));
    expect(rises).toEqual([19]);
  });

  it.each([100, 101, 102, 103, 104])(
    "gives Home's figure for a rest after %i minutes of use",
    async (useMinutes) => {
      const phone = await createTestPhone();
      phone.runApp(MANAGED_APP, useMinutes);
      phone.runApp(ESSENTIAL_APP, 20);
      phone.keepScreenOff(45);
      await phone.processUsage();
      const { timeline } = await phone.services.database.read(loadIndexDetail);

      const [{ change }] = listLargestChanges(timeline).rises;

      expect(await phone.loadReading()).toMatchObject({ hourChange: change, reason: { change } });
    },
  );

  it('keeps the five largest', async () => {
    const { drops } = await listChanges((phone) => {
      for (const minutes of [4, 8, 12, 16, 20, 25]) {
        phone.runApp(MANAGED_APP, minutes);
        phone.keepScreenOff(1);
      }
    });
    expect(drops).toEqual([-7, -5, -4, -3, -2]);
  });
});
