import { Column, Row } from '../../components/Layout';
import { Picture } from '../../components/Picture';
import { Text } from '../../components/Text';

type Props = { imageUrl: string | null | undefined; label?: string; title: string; detail?: string };

export function PartRow({ imageUrl, label, title, detail }: Props) {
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
    </Row>
  );
}
