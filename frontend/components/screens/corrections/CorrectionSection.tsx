import type { Correction } from '@shift/domain/api/time-entries';
import { useState } from 'react';
import { Section } from '@/components/ui/Section';
import type { Decision } from '@/hooks/corrections';
import { CorrectionCard } from './CorrectionCard';
import { DecisionDialog } from './DecisionDialog';

export function CorrectionSection({
  title,
  corrections,
}: {
  title: string;
  corrections: readonly Correction[];
}) {
  // The dialog outlives its card, which leaves the list while the server may still refuse the decision.
  const [deciding, setDeciding] = useState<{ correction: Correction; status: Decision['status'] }>();
  return (
    <>
      {corrections.length > 0 && (
        <Section title={title}>
          {corrections.map((correction) => (
            <CorrectionCard
              key={correction.id}
              correction={correction}
              onDecide={(status) => setDeciding({ correction, status })}
            />
          ))}
        </Section>
      )}
      {deciding && <DecisionDialog {...deciding} onClose={() => setDeciding(undefined)} />}
    </>
  );
}
