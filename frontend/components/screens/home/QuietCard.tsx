import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** The empty state of one section among many. */
export function QuietCard({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Card>
      <Inline gap="m">
        <Icon name={icon} />
        <Stack grow>
          <Text color="muted">{text}</Text>
        </Stack>
      </Inline>
    </Card>
  );
}
