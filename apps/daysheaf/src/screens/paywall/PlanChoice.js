import { Button, ChoiceCard, Stack, Text, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';

const PLAN_TERMS = {
  yearly: { title: 'Yearly', period: 'year' },
  monthly: { title: 'Monthly', period: 'month' },
};

/** The offered `plans`, those with a trial first, and the button that buys the selected one. */
const PlanChoice = ({ plans, isPurchasing, onPurchase }) => {
  const { formatPrice } = useFormatter();
  const sortedPlans = [...plans].sort((left, right) => right.trialDays - left.trialDays);
  const [selectedPlan, setSelectedPlan] = useState(sortedPlans[0]);
  const { trialDays } = selectedPlan;
  const describePrice = ({ id, price, currencyCode }) =>
    `${formatPrice(price, currencyCode)} a ${PLAN_TERMS[id].period}`;

  return (
    <Stack gap="ms">
      <Stack role="radiogroup" aria-label="Plan">
        {sortedPlans.map((plan) => (
          <ChoiceCard
            key={plan.id}
            title={PLAN_TERMS[plan.id].title}
            badge={plan.trialDays > 0 ? `${plan.trialDays}-day free trial` : undefined}
            description={describePrice(plan)}
            isSelected={plan.id === selectedPlan.id}
            onPress={() => setSelectedPlan(plan)}
          />
        ))}
      </Stack>
      <Button
        label={trialDays > 0 ? 'Start free trial' : 'Subscribe'}
        isBusy={isPurchasing}
        onPress={() => onPurchase(selectedPlan.id)}
      />
      <Text variant="caption" tone="textMuted" isCentred>
        {trialDays > 0 && `Free for ${trialDays} days, then `}
        {describePrice(selectedPlan)}. Renews until you cancel.
      </Text>
    </Stack>
  );
};

export default PlanChoice;
