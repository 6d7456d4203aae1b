-- Sign-in limits by source, phone numbers with an extension, and the spellings of a region.

-- source is an address, a known device or a session, or '' for the count of all the addresses of a username.
ALTER TABLE password_attempts ADD source text NOT NULL DEFAULT '', DROP CONSTRAINT password_attempts_pkey, ADD PRIMARY KEY (username, source);

-- The phones on which a user has signed in. A phone that several users share has one token.
CREATE TABLE known_devices (
    token_hash   bytea NOT NULL,
    user_id      key_text NOT NULL REFERENCES users ON DELETE CASCADE,
    signed_in_at timestamptz NOT NULL,
    PRIMARY KEY (token_hash, user_id)
);
CREATE INDEX known_devices_by_user ON known_devices (user_id);
