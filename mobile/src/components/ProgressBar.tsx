import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { useColors } from '../theme';

export function ProgressBar({ percent, label }: { percent: number; label: string }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
    >
      <Bar
        progress={percent / 100}
        width={null}
        height={5}
        borderWidth={0}
        animated={false}
        color={colors.bronze}
        unfilledColor={colors.divider}
      />
    </View>
  );
}
