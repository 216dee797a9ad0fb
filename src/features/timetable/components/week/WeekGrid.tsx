import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { getMinuteOfDay, getWeekday, MINUTES_PER_HOUR } from '@/domain/schedule/classSeries';
import { getHourRange } from '@/domain/schedule/timetableGrid';
import { RADIUS, SPACING } from '@/theme/layout';
import { TEXT_VARIANTS } from '@/theme/typography';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { FontScaleLimit } from '@/ui/FontScaleLimit';
import { useTheme } from '@/ui/ThemeContext';
import { useNow, useToday } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { getBlockContent, getContentHeight } from './blockText';
import { DayHeaders } from './DayHeaders';
import { EventBlock } from './EventBlock';
import {
  BLOCK_GAP,
  type BlockFrame,
  fitHourHeight,
  getBlockHitSlop,
  GRID_END_PADDING,
  HOUR_COLUMN_WIDTH,
  MIN_HOUR_HEIGHT,
} from './gridMetrics';
import { type GridSlot, HourRows } from './HourRows';
import type { WeekViewProps } from './WeekViewProps';
import { useEventSummarizer } from '../../hooks/useEventSummarizer';

/** Fits one line of text. */
const MIN_BLOCK_HEIGHT = 11;
const VERTICAL_PADDING = SPACING.sm;
const NOW_DOT_SIZE = 7;
/** The fraction of the viewport that is above the current time when the grid opens. */
const NOW_VIEWPORT_FRACTION = 1 / 3;

interface WeekGridProps extends WeekViewProps {
  /** Replaces the hours in a week without classes or exams. */
  emptyState: ReactElement;
  /** Must have a stable identity. */
  onSlotPress: (slot: GridSlot) => void;
}

export function WeekGrid({ emptyState, onSlotPress, ...viewProps }: WeekGridProps): ReactElement {
  const { days, onEventPress } = viewProps;
  const styles = useStyles();
  const theme = useTheme();
  const { isShort } = useWindowLayout();
  const summarizeEvent = useEventSummarizer();
  const today = useToday();
  const nowMinute = getMinuteOfDay(useNow());
  const [viewport, setViewport] = useState({ width: useWindowDimensions().width, height: 0 });
  const scrollViewRef = useRef<ScrollView>(null);

  function updateViewport({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab reports a width of 0.
    if (layout.width > 0) setViewport(layout);
  }

  const dayWidth = (viewport.width - HOUR_COLUMN_WIDTH - GRID_END_PADDING) / days.length;
  const blocksByDay = days.map(({ blocks }) =>
    blocks.flatMap((block) => {
      const summary = summarizeEvent(block.event);
      if (!summary) return [];
      const width = dayWidth / block.laneCount - BLOCK_GAP;
      const content = getBlockContent(summary, width, theme);
      return { ...block, summary, width, content, contentHeight: getContentHeight(content, width) };
    }),
  );
  const allBlocks = blocksByDay.flat();
  const { startHour, endHour } = getHourRange(allBlocks);
  const hourCount = endHour - startHour;
  const hourHeight = Math.max(
    isShort ? MIN_HOUR_HEIGHT : fitHourHeight(allBlocks),
    Math.floor((viewport.height - 2 * VERTICAL_PADDING) / hourCount),
  );
  const getOffset = (minute: number): number =>
    (minute / MINUTES_PER_HOUR - startHour) * hourHeight;
  const nowOffset = getOffset(nowMinute);
  const isNowVisible =
    days.some(({ date }) => date === today) &&
    nowOffset >= 0 &&
    nowOffset <= hourCount * hourHeight;

  const scrollToNow = useEffectEvent(() => {
    if (!isNowVisible) return;
    const y = Math.max(0, nowOffset - viewport.height * NOW_VIEWPORT_FRACTION);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  });
  const isMeasured = viewport.height > 0;
  // The tab stays mounted overnight, so a new `today` scrolls again. A change of week does not.
  useEffect(() => {
    if (isMeasured) scrollToNow();
  }, [isMeasured, today]);

  const eventBlocks = blocksByDay.flatMap((blocks, dayIndex) => {
    const getFrame = (block: (typeof blocks)[number]): BlockFrame => ({
      top: getOffset(block.startMinute) + 2,
      left: HOUR_COLUMN_WIDTH + (dayIndex + block.laneIndex / block.laneCount) * dayWidth,
      width: block.width,
      height: Math.max(
        MIN_BLOCK_HEIGHT,
        Math.round(getOffset(block.endMinute) - getOffset(block.startMinute)) - BLOCK_GAP,
      ),
    });
    const dayFrames = blocks.map(getFrame);
    return blocks.map((block, blockIndex) => (
      <EventBlock
        // Keys by position let the next week reuse the views.
        key={`${dayIndex}:${blockIndex}`}
        summary={block.summary}
        content={block.content}
        frame={getFrame(block)}
        hitSlop={getBlockHitSlop(getFrame(block), dayFrames)}
        onPress={() => onEventPress(block.event)}
      />
    ));
  });

  return (
    <>
      <FontScaleLimit maxScale={TEXT_VARIANTS.tabLabel.maxScale}>
        <DayHeaders {...viewProps} dayWidth={dayWidth} />
      </FontScaleLimit>
      <ScrollView
        ref={scrollViewRef}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
        onLayout={updateViewport}
      >
        {allBlocks.length === 0 ? (
          emptyState
        ) : (
          <View style={styles.grid}>
            <HourRows
              startHour={startHour}
              endHour={endHour}
              weekdayDigits={days.map(({ date }) => getWeekday(date)).join('')}
              hourHeight={hourHeight}
              onSlotPress={onSlotPress}
            />
            {isNowVisible && (
              <View style={[styles.nowLine, { top: nowOffset }]}>
                <View style={styles.nowDot} />
              </View>
            )}
            {eventBlocks}
          </View>
        )}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, paddingVertical: VERTICAL_PADDING },
  grid: { marginRight: GRID_END_PADDING },
  nowLine: {
    position: 'absolute',
    left: HOUR_COLUMN_WIDTH,
    right: 0,
    height: 1,
    backgroundColor: palette.tones.danger.color,
    pointerEvents: 'none',
  },
  nowDot: {
    position: 'absolute',
    top: (1 - NOW_DOT_SIZE) / 2,
    left: -NOW_DOT_SIZE,
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: palette.tones.danger.color,
  },
}));
