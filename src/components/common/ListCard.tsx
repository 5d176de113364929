import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, type CardProps } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its direct children, which are rows. */
export function ListCard({
  children,
  style,
  ...cardProps
}: Omit<CardProps, 'onPress'>): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...cardProps} style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, gap: 0 },
});
