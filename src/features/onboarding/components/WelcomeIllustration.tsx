import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { ModuleCard } from '@/ui/ModuleCard';
import { TermStrip } from '@/ui/TermStrip';
import { ThemeContext, useTheme } from '@/ui/ThemeContext';

const CANVAS_SIZE = { width: 340, height: 260 };
/** The illustration shrinks on a short screen, so that the heading stays in view. */
const MIN_TEXT_AND_BUTTONS_HEIGHT = 520;
const MIN_SCALE = 0.45;

const EXAMPLE_CARDS: ComponentProps<typeof ModuleCard>[] = [
  {
    overline: 'LAW204',
    module: { title: 'Contract Law', color: 'orange' },
    preview: 'Past consideration is no consideration.',
    caption: '655 words',
    style: { left: 6, top: 22, transform: [{ rotate: '-9deg' }] },
  },
  {
    overline: 'STAT210',
    module: { title: 'Statistics', color: 'green' },
    preview: 'Bigger samples give tighter intervals.',
    caption: '268 words · 2 photos',
    style: { right: 6, top: 2, transform: [{ rotate: '8deg' }] },
  },
  {
    overline: 'ECON201',
    module: { title: 'Microeconomics', color: 'blue' },
    preview: 'Elasticity is how far demand moves.',
    caption: '412 words · 1 chart',
    style: { left: 84, top: 116, transform: [{ rotate: '-1deg' }] },
  },
];

const EXAMPLE_WEEKS = Array.from({ length: 11 }, (_, index) => ({ isTeaching: index !== 5 }));

export function WelcomeIllustration(): ReactElement {
  const theme = useTheme();
  const { width, height } = useWindowDimensions();
  const availableHeight = height - MIN_TEXT_AND_BUTTONS_HEIGHT * theme.fontScale;
  const availableWidth = width - 2 * SCREEN_MARGIN;
  const scale = Math.max(
    MIN_SCALE,
    Math.min(1, availableHeight / CANVAS_SIZE.height, availableWidth / CANVAS_SIZE.width),
  );

  return (
    <View aria-hidden style={{ gap: SPACING.xxl * scale }}>
      <View style={[styles.viewport, { height: CANVAS_SIZE.height * scale }]}>
        <View style={[CANVAS_SIZE, { transform: [{ scale }] }]}>
          {/* The cards are an image, so their text ignores the system text size. */}
          <ThemeContext value={{ ...theme, fontScale: 1 }}>
            {EXAMPLE_CARDS.map(({ style, ...card }) => (
              <View key={card.overline} style={[styles.card, style]}>
                <ModuleCard
                  {...card}
                  style={{ borderWidth: 1, borderColor: theme.palette.border }}
                />
              </View>
            ))}
          </ThemeContext>
        </View>
      </View>
      <TermStrip weeks={EXAMPLE_WEEKS} selectedIndex={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', justifyContent: 'center' },
  card: { position: 'absolute', width: 178, borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW },
});
