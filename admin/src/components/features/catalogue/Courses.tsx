import { CourseInput, type AdminCourse } from '@wlj/contract/admin/catalogue'
import { levels } from '@wlj/contract/learn'
import { BookOpen } from 'lucide-react'
import { Page } from '@/components/layout/Page'
import { CheckField, Field, FieldCard, SelectField } from '@/components/ui/form/fields'
import { Form } from '@/components/ui/form/Form'
import { RowLink } from '@/components/ui/Table'
import { labelOf } from '@/lib/format'
import { courses } from '@/services/catalogue'
import { Lessons } from './Lessons'
import { Shelf } from './Shelf'

export function CoursesPage() {
  return (
    <Shelf
      title="Courses"
      over="What members find in Learn"
      add="New course"
      icon={BookOpen}
      of={courses}
      flag="published"
      columns={{
        Course: ({ id, title, category }) => <RowLink to={id} title={title} detail={category} />,
        Level: ({ level }) => labelOf(level),
        Length: ({ minutes }) => `${minutes} min`,
      }}
    />
  )
}

const blank: CourseInput = {
  title: '',
  summary: '',
  category: '',
  level: 'beginner',
  skills: [],
  published: false,
  revision: 0,
  lessons: [],
}

export function CourseEditor({ course }: { course?: AdminCourse }) {
  return (
    <Page over={{ label: 'Courses', to: '/courses' }} title={course?.title ?? 'New course'}>
      <Form
        schema={CourseInput}
        values={course ?? blank}
        save={(input) => courses.save(course?.id, input)}
        done="Course saved"
        back="/courses"
      >
        <FieldCard>
          <Field name="title" label="Title" wide />
          <Field
            name="summary"
            label="Summary"
            rows={2}
            hint="Visitors see this and the lessons’ titles before they subscribe."
          />
          <Field name="category" label="Category" />
          <SelectField name="level" label="Level" options={levels} />
          <Field name="skills" label="Skills" as="tags" wide />
        </FieldCard>
        <Lessons />
        <CheckField name="published" label="Published" hint="Members see it as soon as you save." />
      </Form>
    </Page>
  )
}
