import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { ChipRail } from '@/components/ui/Chips'
import { Row, RowGroup, Section } from '@/components/ui/Row'
import { useStanding } from '@/src/gate/hooks'
import { t } from '@/src/i18n'
import { itemsOf } from '@/src/services/pages'
import { EnrollmentCard } from './EnrollmentCard'
import { useEnrollments } from './queries'

/** The rest are in My courses. */
const mostShown = 6

/** The courses that she last worked on, and the way to all of hers. */
export function InProgress() {
  const navigation = useNavigation()
  const enrollments = itemsOf(useEnrollments('in_progress').data).slice(0, mostShown)
  if (useStanding() === 'never_subscribed' && enrollments.length === 0) return null
  return (
    <>
      {enrollments.length > 0 && (
        <View role="group" aria-label={t('learn.inProgress')}>
          <Section title={t('learn.inProgress')}>
            {enrollments.length === 1 ? (
              enrollments.map((enrollment) => <EnrollmentCard key={enrollment.id} enrollment={enrollment} />)
            ) : (
              <ChipRail>
                {enrollments.map((enrollment) => (
                  <EnrollmentCard key={enrollment.id} enrollment={enrollment} className="w-72" />
                ))}
              </ChipRail>
            )}
          </Section>
        </View>
      )}
      <RowGroup>
        <Row
          icon="award"
          title={t('learn.myCourses')}
          hint={t('learn.myCoursesHint')}
          onPress={() => navigation.navigate('MyCourses')}
        />
      </RowGroup>
    </>
  )
}
