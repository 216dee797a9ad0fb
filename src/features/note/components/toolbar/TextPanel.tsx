import CodeIcon from 'lucide-react-native/icons/code';
import ListIcon from 'lucide-react-native/icons/list';
import ListOrderedIcon from 'lucide-react-native/icons/list-ordered';
import StrikethroughIcon from 'lucide-react-native/icons/strikethrough';
import TextQuoteIcon from 'lucide-react-native/icons/text-quote';
import TypeIcon from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BlockType } from '@/domain/bridge/editorCommand';
import { SCREEN_MARGIN } from '@/theme/layout';
import { ChipGroup } from '@/ui/ChipGroup';
import { IconButton } from '@/ui/IconButton';

import { FormatTools } from './FormatTools';
import { CommandButton, ListButton, TextStyleButton } from './ToolButtons';
import { ToolRow } from './ToolRow';
import { usePane, usePaneState } from '../../hooks/PaneContext';
import { useFormatTools } from '../../hooks/useFormatTools';

const BLOCK_OPTIONS: { value: BlockType; label: string }[] = [
  { value: 'heading1', label: 'Title' },
  { value: 'heading2', label: 'Heading' },
  { value: 'heading3', label: 'Subhead' },
  { value: 'paragraph', label: 'Body' },
  { value: 'codeBlock', label: 'Code' },
];

export function TextPanel(): ReactElement {
  const { sendCommand, openSheet } = usePane();
  const { blockType, isInQuote } = usePaneState(({ selection }) => selection);
  const { panelTools } = useFormatTools();

  return (
    <>
      <View style={styles.blockTypes}>
        <ChipGroup
          isScrollable
          accessibilityLabel="Paragraph style"
          options={BLOCK_OPTIONS}
          selectedValue={blockType}
          onSelect={(selectedType) =>
            sendCommand({ type: 'setBlockType', blockType: selectedType })
          }
        />
      </View>
      <ToolRow isJustified>
        <ListButton icon={ListIcon} label="Bulleted list" listType="bulletList" />
        <ListButton icon={ListOrderedIcon} label="Numbered list" listType="orderedList" />
        <FormatTools names={panelTools} />
        <CommandButton
          icon={TextQuoteIcon}
          label="Quote"
          command={{ type: 'toggleQuote' }}
          isSelected={isInQuote}
        />
        <TextStyleButton icon={StrikethroughIcon} label="Strikethrough" textStyle="strike" />
        <TextStyleButton icon={CodeIcon} label="Inline code" textStyle="code" />
        <IconButton
          variant="plain"
          icon={TypeIcon}
          accessibilityLabel="Font"
          onPress={() => openSheet({ name: 'font', initialScope: 'selection' })}
        />
      </ToolRow>
    </>
  );
}

const styles = StyleSheet.create({
  blockTypes: { paddingHorizontal: SCREEN_MARGIN },
});
