INSERT INTO regions (id, parent_id, level, code, name, pinyin_name) VALUES
    ('province',       NULL,           'province', '42',           '湖北省', 'Hubei'),
    ('city',           'province',     'city',     '4211',         '黄冈市', 'Huanggang'),
    ('county',         'city',         'county',   '421182',       '武穴市', 'Wuxue'),
    ('township',       'county',       'township', '421182100',    '梅川镇', 'Meichuan'),
    ('village',        'township',     'village',  '421182100201', '石牛村', 'Shi Niu'),
    ('direct-village', 'county',       'village',  '421182400201', '万丈湖', 'Wanzhanghu'),
    ('other-city',     'province',     'city',     '4205',         '宜昌市', 'Yichang'),
    ('other-county',   'other-city',   'county',   '420583',       '枝江市', 'Zhijiang'),
    ('other-village',  'other-county', 'village',  '420583100201', '安福村', 'Anfu'),
    ('direct-county',  'province',     'county',   '429004',       '仙桃市', 'Xiantao');

INSERT INTO plants (id, name, lat, lng) VALUES
    ('plant', 'Main plant', 29.9, 115.6), ('second-plant', 'Second plant', 30.1, 115.7), ('other-plant', 'Other plant', 30.4, 111.8);
INSERT INTO plant_counties (county_id, plant_id, is_default) VALUES
    ('county', 'plant', true), ('county', 'second-plant', false), ('other-county', 'other-plant', true);

-- A user's id is their username. The password is apitest.Password, at bcrypt's lowest cost.
INSERT INTO users (id, username, name, phone, password_hash, role, region_id, plant_id)
SELECT id, id, id, '13900000000', (SELECT crypt('test-password', gen_salt('bf', 4))), role::user_role, region_id, plant_id
FROM (VALUES
    ('collector',           'collector',  'county',       NULL),
    ('second-collector',    'collector',  'county',       NULL),
    ('dispatcher',          'dispatcher', 'county',       NULL),
    ('operator',            'plant',      'county',       'plant'),
    ('county-supervisor',   'supervisor', 'county',       NULL),
    ('city-supervisor',     'supervisor', 'city',         NULL),
    ('province-supervisor', 'supervisor', 'province',     NULL),
    ('other-collector',     'collector',  'other-county', NULL),
    ('other-dispatcher',    'dispatcher', 'other-county', NULL),
    ('other-operator',      'plant',      'other-county', 'other-plant'),
    ('other-supervisor',    'supervisor', 'other-city',   NULL)
) AS staff (id, role, region_id, plant_id);

INSERT INTO vehicles (id, plate, county_id, driver_user_id) VALUES
    ('vehicle', '鄂J00001', 'county', 'collector'),
    ('second-vehicle', '鄂J00002', 'county', 'second-collector'),
    ('other-vehicle', '鄂E00001', 'other-county', 'other-collector');
