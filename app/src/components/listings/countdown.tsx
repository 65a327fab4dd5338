import type { ReactNode } from 'react';
import { Text, type Props as TextProps } from '@/components/ui/text';
import { useSecondsLeft } from '@/hooks/listings/server_clock';

const HOUR = 3600;

function timeLeft(seconds: number): string {
  const [days, hours, minutes] = [seconds / (24 * HOUR), (seconds / HOUR) % 24, (seconds / 60) % 60].map(
    Math.floor,
  );
  if (days) return `${days} d ${hours} h`;
  if (hours) return `${hours} h ${minutes} m`;
  return minutes ? `${minutes} m ${seconds % 60} s` : `${seconds} s`;
}

export function Countdown({ until, ...look }: { until: string } & TextProps): ReactNode {
  const seconds = useSecondsLeft(until);
  return (
    <Text weight="bold" color={seconds < HOUR ? 'danger' : 'text'} {...look}>
      {seconds > 0 ? `${timeLeft(seconds)} left` : 'Ended'}
    </Text>
  );
}
