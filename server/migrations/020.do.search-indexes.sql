-- Searches for one type of listing, by price and within map bounds.
ALTER TABLE property_search
  ADD KEY by_type_price (type, price_php, publish_sequence,
    gender_policy, is_verified, amenity_mask, vacant_from, lat_e6, lng_e6),
  ADD KEY by_city_type_price (city_code, type, price_php, publish_sequence,
    gender_policy, is_verified, amenity_mask, vacant_from, lat_e6, lng_e6),
  ADD KEY by_kind_area (type, gender_policy, is_verified, lat_band, lng_e6,
    lat_e6, price_php, amenity_mask, vacant_from);
