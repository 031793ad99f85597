// The step of the Labels screen that chooses the format, shows the preview, and prints or shares the PDF.
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ScreenScrollView from '../../components/ScreenScrollView';
import StickyFooter from '../../components/StickyFooter';
import { useLabelOutput } from '../../hooks/useLabelOutput';
import { strings } from '../../locales';
import FirstSlotStepper from './FirstSlotStepper';
import FormatPicker from './FormatPicker';
import PagedPreview from './PagedPreview';

/** `layout` comes from `useLabelLayout`. */
export default function PreviewStep({ layout }) {
  const { format, template, pages, firstSlotIndex, setFirstSlotIndex, changeFormat } = layout;
  const { printLabels, shareLabels, isPrinting, isSharing } = useLabelOutput({ template, pages });

  return (
    <>
      <ScreenScrollView bottomInset={0}>
        <Card>
          <FormatPicker format={format} onChange={changeFormat} />
          {format.kind === 'sheet' && (
            <>
              <Divider />
              <FirstSlotStepper
                slotIndex={firstSlotIndex}
                slotCount={template.slots.length}
                onChange={setFirstSlotIndex}
              />
            </>
          )}
        </Card>
        <PagedPreview
          key={format.id}
          kind={format.kind}
          template={template}
          pages={pages}
          onFirstSlotChange={setFirstSlotIndex}
        />
      </ScreenScrollView>
      <StickyFooter>
        <AppText variant="caption" color="mutedText" maxFontSizeMultiplier={1.3} style={styles.hint}>
          {strings.labels.preview.hints[format.kind]}
        </AppText>
        <ButtonRow>
          <Button
            variant="tinted"
            icon="share-outline"
            label={strings.labels.share}
            isBusy={isSharing}
            isDisabled={isPrinting}
            onPress={shareLabels}
          />
          <Button
            icon="print-outline"
            label={strings.labels.print}
            isBusy={isPrinting}
            isDisabled={isSharing}
            onPress={printLabels}
          />
        </ButtonRow>
      </StickyFooter>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -4, textAlign: 'center' },
});
