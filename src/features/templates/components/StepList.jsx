import { MAX_TEMPLATE_STEP_COUNT } from '@parafa/domain/limits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';

import { StepCard } from './StepCard';
import { StepSheet } from './StepSheet';
import { DashedButton } from '../../../components/DashedButton';
import { Field } from '../../../components/form/Field';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { useSheetSnapshot } from '../../../components/sheet/useSheetSnapshot';
import { usePlatform } from '../../../platform/PlatformContext';
import { buildNewStep, insertStep } from '../stepValues';

/** Without it, the list's pan gesture blocks scrolling on Android and the swipe back on iOS. */
const DRAG_ACTIVATION_DISTANCE = 12;

const styles = StyleSheet.create({ container: { flex: 1 } });

/** The editor's scrolling content: `header`, the form's `steps` in a draggable list, then `footer`. */
export function StepList({ control, header, footer }) {
  const { t } = useTranslation();
  const { crypto } = usePlatform();
  const { field, fieldState } = useController({ control, name: 'steps' });
  const { value: steps, onChange: setSteps } = field;
  const { snapshot, openSheet, sheetProps } = useSheetSnapshot();

  function renderStep({ item: step, drag, isActive }) {
    const index = steps.findIndex(({ id }) => id === step.id);
    return (
      <ScaleDecorator activeScale={1.03}>
        <StepCard
          step={step}
          index={index}
          stepCount={steps.length}
          error={Object.values(fieldState.error?.[index] ?? {})[0]}
          isDragged={isActive}
          onDrag={drag}
          onMove={newIndex => setSteps(insertStep(steps, step, newIndex))}
          onPress={() => openSheet({ step, index, stepCount: steps.length, isNew: false })}
        />
      </ScaleDecorator>
    );
  }

  function addStep() {
    const step = buildNewStep(crypto.generateId());
    openSheet({ step, index: steps.length, stepCount: steps.length + 1, isNew: true });
  }

  return (
    <>
      <DraggableFlatList
        data={steps}
        keyExtractor={step => step.id}
        renderItem={renderStep}
        onDragEnd={({ data }) => setSteps(data)}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        containerStyle={styles.container}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-3">
            {header}
            <SectionHeading
              title={t('templates.field.steps')}
              hint={steps.length > 1 && t('templates.form.dragHint')}
            />
          </View>
        }
        ListFooterComponent={
          <View className="gap-3 px-4 pb-6">
            <Field error={fieldState.error?.type && fieldState.error}>
              <DashedButton
                label={t('templates.step.add')}
                isDisabled={steps.length >= MAX_TEMPLATE_STEP_COUNT}
                onPress={addStep}
              />
            </Field>
            {footer}
          </View>
        }
      />
      {snapshot && (
        <StepSheet
          {...snapshot}
          {...sheetProps}
          onSave={(step, index) => setSteps(insertStep(steps, step, index))}
          onRemove={() => setSteps(steps.filter(({ id }) => id !== snapshot.step.id))}
        />
      )}
    </>
  );
}
