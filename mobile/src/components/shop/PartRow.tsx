import type { ReactNode } from 'react';
import { Column, Row } from '../Layout';
import { Picture } from '../Picture';
import { Text } from '../Text';

type Props = {
  imageUrl: string | null | undefined;
  label?: string;
  title: string;
  detail?: string;
  children?: ReactNode;
};

export function PartRow({ imageUrl, label, title, detail, children }: Props) {
  return (
    <Row gap="md">
      <Picture path={imageUrl} width={label ? 54 : 36} />
      <Column grow style={{ gap: 0 }}>
        {!!label && (
          <Text variant="label" tone="muted">
            {label}
          </Text>
        )}
        <Text variant="strong">{title}</Text>
        {!!detail && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}
