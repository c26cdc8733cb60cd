import { useQuery, useQueryClient } from '@tanstack/react-query'
import type { Enrollment, EnrollmentQuery } from '@wlj/contract/learn'
import { getEnrollment, getOutline, listEnrollments } from '@/src/services/learn'
import { usePages } from '@/src/services/pages'

export const useOutline = (id: string) =>
  useQuery({ queryKey: ['course', id], queryFn: () => getOutline(id), meta: { paid: true, persist: true } })

export const useEnrollment = (courseId: string) =>
  useQuery({
    queryKey: ['enrollment', courseId],
    queryFn: () => getEnrollment(courseId),
    meta: { persist: true },
  })

export const useEnrollments = (state: EnrollmentQuery['state']) =>
  usePages(['enrollments', state], (cursor) => listEnrollments({ state, cursor }), { persist: true })

/** Shows the server's answer to Enrol or Finish on every screen. */
export function useKeepEnrollment() {
  const client = useQueryClient()
  return async (enrollment: Enrollment) => {
    const queryKey = ['enrollment', enrollment.courseId]
    // A read that began before her change would undo it.
    await client.cancelQueries({ queryKey })
    client.setQueryData(queryKey, { enrollment })
    void client.invalidateQueries({ queryKey: ['enrollments'] })
  }
}
