import type { Database } from '../../database/database.ts'

export type CityRow = {
  code: string
  name: string
  province: string
  lat: number
  lng: number
  isHighlyUrbanized: boolean
}

const SELECT_CITIES = 'SELECT code, name, province, lat, lng, is_highly_urbanized FROM cities'

export function selectCity(db: Database, code: string): Promise<CityRow | undefined> {
  return db.selectOne(`${SELECT_CITIES} WHERE code = ?`, [code])
}

export function selectCities(db: Database): Promise<CityRow[]> {
  return db.selectAll(`${SELECT_CITIES} ORDER BY name, province`)
}
