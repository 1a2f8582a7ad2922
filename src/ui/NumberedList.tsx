import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Flex';
import { Text } from './Text';

export function NumberedList({ items }: { items: readonly string[] }): ReactElement {
  return (
    <Column gap="md" role="list">
      {items.map((item, index) => (
        <Row key={item} gap="lg" align="baseline" role="listitem" accessible>
          <Text variant="smallFigure" color="accentText">
            {index + 1}
          </Text>
          <Text style={styles.text}>{item}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
