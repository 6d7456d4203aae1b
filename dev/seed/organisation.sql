-- Plants, staff and vehicles. Each account of dev/accounts.json gets its password afterwards; nobody else can sign in.

-- One plant for each city and for each county that sits directly under the province. Wuxue has its own.
INSERT INTO plants (id, name, lat, lng)
SELECT 'plant-' || id, pinyin_name || ' Disposal Plant', lat + 0.06, lng + 0.04
FROM regions WHERE parent_id = '42' OR id = '421182';

INSERT INTO plant_counties (county_id, plant_id)
SELECT id, 'plant-' || CASE WHEN parent_id = '42' OR id = '421182' THEN id ELSE parent_id END
FROM regions WHERE level = 'county';

CREATE TEMPORARY TABLE staff (username, name, phone, role, region_id, plant_id) ON COMMIT DROP AS VALUES
    ('collector', 'Chen Wei', '13635990842', 'collector', '421182', NULL),
    ('collector2', 'Sun Hao', '13635990517', 'collector', '421182', NULL),
    ('zhao.lei', 'Zhao Lei', '13635990263', 'collector', '421182', NULL),
    ('he.jun', 'He Jun', '13635990778', 'collector', '421182', NULL),
    ('disabled', 'Ma Tao', '13635990391', 'collector', '421182', NULL),
    ('dispatcher', 'Liu Fang', '07136221234', 'dispatcher', '421182', NULL),
    ('plant', 'Zhou Min', '13635990126', 'plant', '421182', 'plant-421182'),
    ('county', 'Wu Lan', '13635990654', 'supervisor', '421182', NULL),
    ('city', 'Zheng Kai', '13635990905', 'supervisor', '4211', NULL),
    ('province', 'Feng Yan', '13635990488', 'supervisor', '42', NULL),
    ('other-collector', 'Tang Bo', '13635990733', 'collector', '420683', NULL),
    ('other-dispatcher', 'Luo Na', '07106320118', 'dispatcher', '420683', NULL);

-- Every other county gets a collector and a dispatcher, and every other plant an operator, to author its history.
INSERT INTO staff
SELECT role || '-' || id, pinyin_name || ' ' || role, '13600' || code, role, id, NULL
FROM regions, unnest(ARRAY['collector', 'dispatcher']) AS role
WHERE level = 'county' AND id NOT IN ('421182', '420683');

INSERT INTO staff
SELECT 'operator-' || min(county_id), replace(name, 'Disposal Plant', 'operator'), '13700' || min(county_id), 'plant',
       min(county_id), plant_id
FROM plant_counties JOIN plants ON plants.id = plant_id WHERE plant_id <> 'plant-421182' GROUP BY plant_id, name;

INSERT INTO users (id, username, name, phone, role, region_id, plant_id, active, password_hash)
SELECT username, username, name, phone, role::user_role, region_id, plant_id, username <> 'disabled',
       (SELECT crypt(gen_random_uuid()::text, gen_salt('bf')))
FROM staff;

INSERT INTO vehicles (id, plate, county_id, driver_user_id) VALUES
    ('vehicle-collector', '鄂J·5K218', '421182', 'collector'),
    ('vehicle-collector2', '鄂J·2H731', '421182', 'collector2'),
    ('vehicle-zhao.lei', '鄂J·3M907', '421182', 'zhao.lei'),
    ('vehicle-he.jun', '鄂J·7B064', '421182', 'he.jun'),
    ('vehicle-spare', '鄂J·9C415', '421182', NULL);

INSERT INTO vehicles (id, plate, county_id, driver_user_id)
SELECT 'vehicle-' || id, '鄂' || chr(64 + least(substr(region_id, 3, 2)::integer, 18)) || '·' || substr(region_id, 3) || 'W',
       region_id, id
FROM users WHERE role = 'collector' AND region_id <> '421182';

-- Only Wuxue has spare-tag ranges and size classes.
INSERT INTO spare_tag_ranges (collector_id, first_tag_no, last_tag_no) VALUES
    ('collector', 'B0001', 'B2000'), ('collector2', 'C0001', 'C2000');

INSERT INTO size_classes (id, region_id, species, name, english_name, min_weight_kg, max_weight_kg) VALUES
    ('piglet', '421182', 'pig', '仔猪', 'Piglet', 0, 30),
    ('fattener', '421182', 'pig', '育肥猪', 'Fattener', 30, 150),
    ('sow', '421182', 'pig', '种猪', 'Sow or boar', 150, NULL);
