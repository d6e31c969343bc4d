import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { useAppForm, type AppForm } from '@/hooks/common/useAppForm'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard'
import { useApiWrite } from '@/hooks/common/useWrite'
import { queryClient } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import { requiredCity } from '@/lib/cityRule'
import { createOptionalText, requiredPesos } from '@/lib/formRules'
import { formatPesos } from '@/server/src/rules/money'
import {
  GENDERS,
  GUEST_FREQUENCIES,
  MAX_BIO_LENGTH,
  SLEEP_TIMES
} from '@/server/src/rules/roommates'

function createChoice<const Options extends readonly [string, ...string[]]>(options: Options) {
  return z.string().pipe(z.enum(options, 'choice_required'))
}

const yesOrNo = createChoice(['yes', 'no']).transform((answer) => answer === 'yes')

const budgetRangeSchema = z.object({ budgetMin: z.number(), budgetMax: z.number() })

const schema = z
  .object({
    sleep: createChoice(SLEEP_TIMES),
    cleanliness: z.number().min(1, 'choice_required'),
    smoking: yesOrNo,
    pets: yesOrNo,
    guests: createChoice(GUEST_FREQUENCIES),
    city: requiredCity,
    budgetMin: requiredPesos,
    budgetMax: requiredPesos,
    bio: createOptionalText(MAX_BIO_LENGTH),
    gender: z.enum(GENDERS).nullable(),
    isSameGenderOnly: z.boolean(),
    isVisible: z.boolean()
  })
  .refine(({ budgetMin, budgetMax }) => budgetMin <= budgetMax, {
    path: ['budgetMin'],
    error: 'budget_range_reversed',
    when: ({ value }) => budgetRangeSchema.safeParse(value).success
  })

export type LifestyleValues = z.input<typeof schema>
export type LifestyleForm = AppForm<LifestyleValues, z.output<typeof schema>>

const EMPTY_VALUES: LifestyleValues = {
  sleep: '',
  cleanliness: 0,
  smoking: '',
  pets: '',
  guests: '',
  city: null,
  budgetMin: '',
  budgetMax: '',
  bio: '',
  gender: null,
  isSameGenderOnly: false,
  isVisible: true
}

function toFormValues(profile: Schema<'LifestyleProfile'>): LifestyleValues {
  return {
    ...profile,
    smoking: profile.smoking ? 'yes' : 'no',
    pets: profile.pets ? 'yes' : 'no',
    budgetMin: formatPesos(profile.budgetMin),
    budgetMax: formatPesos(profile.budgetMax)
  }
}

/** A first profile is kept as a draft on the phone; leaving an edit asks first. */
export function useLifestyleForm(profile: Schema<'LifestyleProfile'> | null): {
  form: LifestyleForm
  submit: () => void
  isSaving: boolean
} {
  const { t } = useTranslation('roommates')
  const navigation = useAppNavigation()
  const form = useAppForm(
    schema,
    profile ? toFormValues(profile) : EMPTY_VALUES,
    profile ? undefined : 'lifestyle-profile'
  )
  const allowLeaving = useDiscardGuard(profile !== null && form.formState.isDirty)
  const save = useApiWrite('put', '/me/lifestyle-profile', {
    successMessage: t('editor.saved'),
    onSuccess: (savedProfile) => {
      queryClient.setQueryData(['/me/lifestyle-profile', {}], (data?: object) => ({
        ...data,
        profile: savedProfile
      }))
      form.markSaved()
      allowLeaving()
      navigation.goBack()
    }
  })
  const submit = form.handleSubmit(({ city, ...answers }) => {
    const isSameGenderOnly = answers.isSameGenderOnly && answers.gender !== null
    return save.run({ body: { ...answers, cityCode: city.code, isSameGenderOnly } })
  })
  return { form, submit, isSaving: save.isPending }
}
