import { MediaItemInput, type AdminMediaItem } from '@wlj/contract/admin/catalogue'
import { mediaKinds } from '@wlj/contract/media'
import { Headphones } from 'lucide-react'
import { Page } from '@/components/layout/Page'
import { CheckField, Field, FieldCard } from '@/components/ui/form/fields'
import { Form } from '@/components/ui/form/Form'
import { RowLink } from '@/components/ui/Table'
import { labelOf } from '@/lib/format'
import { mediaItems } from '@/services/catalogue'
import { blankContent, ContentFields } from './ContentFields'
import { Shelf } from './Shelf'

export function MediaPage() {
  return (
    <Shelf
      title="Media"
      over="Articles, podcasts and videos"
      add="New item"
      icon={Headphones}
      of={mediaItems}
      flag="published"
      columns={{
        Item: ({ id, title, topic }) => <RowLink to={id} title={title} detail={topic} />,
        Kind: ({ kind }) => labelOf(kind),
        Length: ({ minutes }) => `${minutes} min`,
      }}
    />
  )
}

const blank: MediaItemInput = { ...blankContent, kind: 'article', topic: '', published: false }

export function MediaEditor({ item }: { item?: AdminMediaItem }) {
  return (
    <Page over={{ label: 'Media', to: '/media' }} title={item?.title ?? 'New item'}>
      <Form
        schema={MediaItemInput}
        values={item ?? blank}
        save={(input) => mediaItems.save(item?.id, input)}
        done="Item saved"
        back="/media"
      >
        <FieldCard>
          <ContentFields kinds={mediaKinds} />
          <Field name="topic" label="Topic" />
        </FieldCard>
        <CheckField name="published" label="Published" hint="Members see it as soon as you save." />
      </Form>
    </Page>
  )
}
