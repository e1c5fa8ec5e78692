import type { ReactNode } from 'react';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

/** A bold blue heading with a grey line under it. */
export function Heading({ title, subtitle, right }: { title: string; subtitle?: string; right?: ReactNode }) {
  return (
    <Inline gap="m">
      <Stack gap="none" grow>
        <Text role="heading" aria-level={2} variant="heading" color="primary">
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Stack>
      {right}
    </Inline>
  );
}
