import { GiftList } from '../../features/giving/GiftList.js';
import { GivingFigures } from '../../features/giving/GivingFigures.js';
import { useGifts, useGivingRange } from '../../features/giving/hooks.js';
import { datesOf, kindName } from '../../features/giving/labels.js';
import { memberName } from '../../features/household/labels.js';
import { dotted, locale } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { EmptyState, Loaded, Screen, Stack, Text } from '../../shared/ui/index.js';

/** The gifts behind a figure. Its params are the filter of `loadGifts`. */
export default function GiftsScreen({ route: { params = {} } }) {
  const { find } = useDirectory();
  const range = useGivingRange(params);
  const { kindId, memberId } = params;
  const about = dotted(
    kindId && kindName(kindId, find),
    memberId && memberName(memberId, find),
    datesOf(range, locale),
  );
  const headerOf = (gifts) => (
    <Stack>
      <Text tone="muted" align="center">
        {about}
      </Text>
      <GivingFigures gifts={gifts} />
    </Stack>
  );
  return (
    <Screen title="Gifts" scroll={false}>
      <Loaded query={useGifts({ ...params, ...range })}>
        {(gifts) => (
          <GiftList
            gifts={gifts}
            header={headerOf(gifts)}
            empty={<EmptyState icon="💝" title="No gifts on these dates" />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
