import { defineErrors } from '../../http/errors.ts'

export const propertyErrors = defineErrors({
  photo_required: [400, 'Add at least one photo'],
  price_required: [400, 'Set a monthly rent above ₱0'],
  pin_required: [400, 'Drop a pin on the map'],
  title_required: [400, 'Add a title'],
  city_required: [400, 'Choose a city'],
  too_many_photos: [400, 'Use at most 20 photos'],
  pin_outside_philippines: [400, 'Place the pin in the Philippines'],
  occupants_exceed_capacity: [400, 'There are more occupants than spaces'],
  capacity_below_leases: [409, 'Your leases and other occupants need more spaces than this'],
  property_not_published: [409, 'Only a published listing can be paused'],
  property_edited: [409, 'The owner has edited this listing. Check it again'],
  property_in_use: [409, 'Only a draft with no inquiries, viewings or tenants can be deleted']
})
