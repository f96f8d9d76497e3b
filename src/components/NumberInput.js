import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';

function splitDurationText(text) {
  const colonIndex = text.lastIndexOf(':');
  return { minutes: text.slice(0, Math.max(colonIndex, 0)), seconds: text.slice(colonIndex + 1) };
}

function joinDurationText({ minutes, seconds }) {
  return minutes === '' && seconds === '' ? '' : `${minutes}:${seconds}`;
}

/**
 * Edits the text of a value of `valueType`. A number pad has no colon, so a duration is split
 * into minutes and seconds. The first input stays mounted when `valueType` changes, which keeps
 * the keyboard open. With `isTextSelected`, the next keystroke replaces its text.
 */
export function NumberInput({
  ref,
  label,
  valueType,
  text,
  onChangeText,
  isTextSelected,
  autoFocus,
  ...props
}) {
  const secondsRef = useRef(null);
  const isDuration = valueType === 'duration';
  const duration = splitDurationText(text);
  const firstText = isDuration ? duration.minutes : text;

  function changeMinutes(typedText) {
    // The number pad's decimal key acts as the colon.
    const minutes = typedText.replace(/^(\d*)[.,]$/, '$1:');
    if (minutes.includes(':')) {
      onChangeText(minutes);
      secondsRef.current.focus();
    } else {
      onChangeText(joinDurationText({ ...duration, minutes }));
    }
  }

  const inputProps = {
    inputMode: 'decimal',
    selectTextOnFocus: true,
    style: styles.input,
    variant: 'bodyStrong',
    ...props,
  };
  return (
    <View style={styles.row}>
      <AppTextInput
        ref={ref}
        autoFocus={autoFocus}
        label={isDuration ? `${label}, minutes` : label}
        placeholder={isDuration ? 'min' : undefined}
        value={firstText}
        onChangeText={isDuration ? changeMinutes : onChangeText}
        selection={isTextSelected ? { start: 0, end: firstText.length } : undefined}
        {...inputProps}
        onSubmitEditing={isDuration ? () => secondsRef.current.focus() : props.onSubmitEditing}
      />
      {isDuration && <AppText variant="bodyStrong">:</AppText>}
      {isDuration && (
        <AppTextInput
          ref={secondsRef}
          label={`${label}, seconds`}
          placeholder="sec"
          value={duration.seconds}
          onChangeText={seconds => onChangeText(joinDurationText({ ...duration, seconds }))}
          {...inputProps}
          // The selection is applied after the focus, and could cover the first typed digit.
          selectTextOnFocus={false}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flex: 1, flexDirection: 'row' },
  input: { flex: 1, textAlign: 'center' },
});
