import type { Plan } from '@wlj/contract/subscription'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Bone, Skeleton } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { Tick } from '@/components/ui/Toggle'
import { Touchable } from '@/components/ui/Touchable'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'
import { formatMoney } from '@/src/lib/format'
import type { Offer } from './use-offer'

/** Rounded down, so that it never promises more than she saves. */
function percentSaved(plan: Plan, plans: Plan[]) {
  const monthly = plans.find(({ period, currency }) => period === 'month' && currency === plan.currency)
  return monthly && plan.period === 'year'
    ? Math.floor(100 - (100 * plan.priceMicros) / (12 * monthly.priceMicros))
    : 0
}

export function PlanTiles({ offer: { plans, chosen, choose } }: { offer: Offer }) {
  if (plans.data?.length) {
    return (
      <View role="radiogroup" aria-label={t('gate.paywall.choose')} className="gap-4">
        {plans.data.map((plan) => (
          <PlanTile
            key={plan.period}
            plan={plan}
            saved={percentSaved(plan, plans.data)}
            selected={plan === chosen}
            onPress={() => choose(plan.period)}
          />
        ))}
      </View>
    )
  }
  if (plans.isPending || plans.isFetching) {
    return (
      <Skeleton>
        <Bone className="h-20 rounded-field" />
        <Bone className="h-20 rounded-field" />
      </Skeleton>
    )
  }
  return (
    <View role="alert" className="items-center gap-3 rounded-field bg-field p-5">
      <Text className="text-center">{t('gate.paywall.plansFailed')}</Text>
      <Button small label={t('common.tryAgain')} onPress={() => plans.refetch()} />
    </View>
  )
}

type TileProps = { plan: Plan; saved: number; selected: boolean; onPress: () => void }

function PlanTile({ plan, saved, selected, onPress }: TileProps) {
  const name = t(`gate.paywall.${plan.period}.name`)
  const per = t(`gate.paywall.${plan.period}.per`)
  return (
    <Touchable
      gentle
      role="radio"
      aria-checked={selected}
      label={`${name}, ${plan.price} ${per}`}
      onPress={onPress}
      className={classes(
        'flex-row items-center gap-3 rounded-field border-2 p-4',
        selected ? 'border-accent-from bg-accent-tint' : 'border-line bg-card',
      )}
    >
      {saved > 0 && (
        <View className="absolute -top-3 left-12 rounded-full bg-accent-from px-2.5 py-0.5">
          <Text variant="caption" tone="onAccent" className="font-bold">
            {t('gate.paywall.saving', { percent: saved })}
          </Text>
        </View>
      )}
      <Tick round on={selected} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text variant="strong">{name}</Text>
          <Text variant="caption" tone="muted">
            {plan.period === 'year'
              ? t('gate.paywall.perMonth', { price: formatMoney(plan.priceMicros / 12e6, plan.currency) })
              : t('gate.paywall.flexible')}
          </Text>
        </View>
        <View className="ml-auto max-w-full items-end">
          <Text variant="heading" className="text-xl">
            {plan.price}
          </Text>
          <Text variant="caption" tone="muted">
            {per}
          </Text>
        </View>
      </View>
    </Touchable>
  )
}
