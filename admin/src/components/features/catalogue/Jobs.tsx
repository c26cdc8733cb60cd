import { JobInput, type AdminJob } from '@wlj/contract/admin/catalogue'
import { jobModes, jobTypes, payPeriods } from '@wlj/contract/jobs'
import { Briefcase, FileSpreadsheet } from 'lucide-react'
import { Link } from 'react-router'
import { Page } from '@/components/layout/Page'
import { LinkButton } from '@/components/ui/Button'
import { CheckField, Field, FieldCard, SelectField } from '@/components/ui/form/fields'
import { Form } from '@/components/ui/form/Form'
import { RowLink } from '@/components/ui/Table'
import { counted, formatDay, labelOf } from '@/lib/format'
import { jobs } from '@/services/catalogue'
import { Shelf } from './Shelf'

export function JobsPage() {
  return (
    <Shelf
      title="Jobs"
      over="Openings, and who applied"
      add="New job"
      icon={Briefcase}
      of={jobs}
      flag="open"
      actions={
        <LinkButton to="import" icon={FileSpreadsheet}>
          Import
        </LinkButton>
      }
      columns={{
        Job: ({ id, title, company, mode, type }) => (
          <RowLink to={id} title={title} detail={`${company} · ${labelOf(mode)} · ${labelOf(type)}`} />
        ),
        Deadline: ({ deadline }) => (
          <span className="whitespace-nowrap">{deadline ? formatDay(deadline) : 'None'}</span>
        ),
        Applications: ({ id, applicationCount }) =>
          applicationCount > 0 ? (
            <Link to={`${id}/applications`} className="link relative block whitespace-nowrap py-3">
              {counted(applicationCount, 'application')}
            </Link>
          ) : (
            <span className="text-muted">None yet</span>
          ),
      }}
    />
  )
}

const blank: JobInput = {
  title: '',
  company: '',
  description: '',
  mode: 'remote',
  type: 'full_time',
  flexible: false,
  skills: [],
  payMin: null,
  payMax: null,
  currency: '',
  payPeriod: null,
  deadline: null,
  open: true,
}

export function JobEditor({ job }: { job?: AdminJob }) {
  return (
    <Page over={{ label: 'Jobs', to: '/jobs' }} title={job?.title ?? 'New job'}>
      <Form
        schema={JobInput}
        values={job ?? blank}
        save={(input) => jobs.save(job?.id, input)}
        done="Job saved"
        back="/jobs"
      >
        <FieldCard>
          <Field name="title" label="Title" hint="Visitors see this, so leave the company out of it." />
          <Field name="company" label="Company" />
          <Field name="description" label="Description" rows={6} />
          <SelectField name="mode" label="Mode" options={jobModes} />
          <SelectField name="type" label="Type" options={jobTypes} />
          <Field name="skills" label="Skills" as="tags" />
          <Field
            name="deadline"
            label="Deadline (optional)"
            as="day"
            hint="It closes once that day has ended everywhere."
          />
          <CheckField name="flexible" label="Flexible hours" />
        </FieldCard>
        <FieldCard>
          <Field name="payMin" label="Lowest pay (optional)" as="number" />
          <Field name="payMax" label="Highest pay (optional)" as="number" />
          <Field name="currency" label="Currency" hint="Three letters, such as USD or KES." />
          <SelectField name="payPeriod" label="Pay period" options={payPeriods} none="Not stated" />
        </FieldCard>
        <CheckField name="open" label="Published" hint="Members can see it and apply as soon as you save." />
      </Form>
    </Page>
  )
}
