import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';
import { SectionLabel } from '../base/section-label';
import { ScreenScrollView } from '../layout/screen';

export interface DocumentContent {
  headline: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export function Document({ content }: { content: DocumentContent }): ReactNode {
  return (
    <ScreenScrollView>
      <AppText role="heading" variant="title" style={styles.headline}>
        {content.headline}
      </AppText>
      <AppText tone="textSecondary">{content.summary}</AppText>
      {content.sections.map(({ heading, paragraphs }) => (
        <Fragment key={heading}>
          <SectionLabel label={heading} />
          <Card style={styles.section}>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
          </Card>
        </Fragment>
      ))}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  headline: { marginTop: 12, marginBottom: 6 },
  section: { gap: 10 },
});
