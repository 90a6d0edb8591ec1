import type { ReactNode } from 'react';
import { Card } from '../Layout';
import { Text } from '../Text';

export function Panel({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}
