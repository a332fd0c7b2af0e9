import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../base/app-text';
import { Icon } from '../base/icon';
import { ListGroup, ListRow } from '../base/list-group';
import { SectionLabel } from '../base/section-label';

interface LicenseGroupProps {
  /** An SPDX identifier. */
  id: string;
  text: string;
  packages: { name: string; copyright?: string }[];
}

export function LicenseGroup({ id, text, packages }: LicenseGroupProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <SectionLabel label={id} />
      <ListGroup>
        <View>
          <ListRow
            label="License text"
            tone="accent"
            aria-label={`${id} license text`}
            aria-expanded={isExpanded}
            trailing={
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="accent" />
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
          {isExpanded && (
            <AppText variant="bodySmall" tone="textSecondary" style={styles.text}>
              {text}
            </AppText>
          )}
        </View>
        {packages.map(({ name, copyright }) => (
          <ListRow key={name} label={name} description={copyright} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ text: { paddingBottom: 14 } });
