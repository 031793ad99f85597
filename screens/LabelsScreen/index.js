// The Labels screen: choose boxes, then preview and print. With a `boxId` parameter it starts at the preview.
import { router, useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useBoxSelection } from '../../hooks/useBoxSelection';
import { useLabelLayout } from '../../hooks/useLabelLayout';
import { strings } from '../../locales';
import PreviewStep from './PreviewStep';
import SelectionStep from './SelectionStep';

export default function LabelsScreen() {
  const { title, empty, options } = strings.labels;
  const { boxId } = useLocalSearchParams();
  const selection = useBoxSelection(boxId);
  const layout = useLabelLayout(selection.selectedBoxes);
  const selectedCount = selection.selectedBoxes.length;

  const [initialStep] = useState(selectedCount > 0 ? 'preview' : 'selection');
  const [requestedStep, setStep] = useState(initialStep);
  const step = selectedCount > 0 ? requestedStep : 'selection';

  // Going back returns to the first step before it leaves the screen.
  usePreventRemove(selectedCount > 0 && step !== initialStep, () => setStep(initialStep));

  if (selection.boxes.length === 0) {
    return (
      <ScreenContainer>
        <ScreenHeader title={title} />
        <ScreenScrollView>
          <EmptyState icon="qr-code-outline" title={empty.title} message={empty.message}>
            <Button icon="add" label={empty.action} onPress={() => router.replace('/box/new')} />
          </EmptyState>
        </ScreenScrollView>
      </ScreenContainer>
    );
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={title}>
        {step === 'preview' && (
          <Button
            variant="plain"
            isCompact
            label={strings.common.formatBoxCount(selectedCount)}
            maxFontSizeMultiplier={1.2}
            accessibilityHint={options.changeBoxes}
            onPress={() => setStep('selection')}
          />
        )}
      </ScreenHeader>
      {step === 'preview' ? (
        <PreviewStep layout={layout} />
      ) : (
        <SelectionStep selection={selection} onContinue={() => setStep('preview')} />
      )}
    </ScreenContainer>
  );
}
