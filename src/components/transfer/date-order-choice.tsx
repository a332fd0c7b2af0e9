import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useDateFormats } from '@/hooks/use-date-formats';
import type { DateOrder } from '@/lib/import/date-text';
import { DATE_ORDER_LABELS } from '@/lib/import/import-text';
import type { DateOrderQuestion } from '@/lib/import/read-table';

import { Button } from '../base/button';
import { ListGroup } from '../base/list-group';
import { SectionLabel } from '../base/section-label';
import { ScreenFooter, ScreenScrollView } from '../layout/screen';
import { ChoiceRow } from './choice-row';
import { StepHeading } from './step-heading';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

interface DateOrderChoiceProps {
  question: DateOrderQuestion;
  onAnswer(dateOrder: DateOrder): void;
}

export function DateOrderChoice({ question, onAnswer }: DateOrderChoiceProps): ReactNode {
  const dateFormats = useDateFormats();
  const [dateOrder, setDateOrder] = useState(question.dateOrder);
  const { example } = question;
  return (
    <>
      <ScreenScrollView>
        <StepHeading
          title="Day or month first?"
          message="The dates in this file can be read in two ways. Your answer applies to all of them."
        />
        <SectionLabel label={`${example.text} means`} />
        <View role="radiogroup" aria-label="Date order">
          <ListGroup>
            {DATE_ORDERS.map((order) => (
              <ChoiceRow
                role="radio"
                key={order}
                label={dateFormats.formatLongDate(example[order], example[order])}
                description={DATE_ORDER_LABELS[order]}
                isSelected={order === dateOrder}
                onPress={() => setDateOrder(order)}
              />
            ))}
          </ListGroup>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label="Continue"
          disabled={dateOrder === null}
          onPress={() => dateOrder && onAnswer(dateOrder)}
        />
      </ScreenFooter>
    </>
  );
}
