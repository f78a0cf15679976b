API_SETTINGS = {
    "secret_key": "0123456789abcdef0123456789abcdef",
    "sign_in_address_template": "{phone}@sms.example",
    "helpline_phone": "18000000000",
}

PRODUCTION_SETTINGS = {
    **API_SETTINGS,
    "database_url": "postgresql://user:database-password@127.0.0.1/unused",
    "redis_url": "redis://127.0.0.1",
    "smtp_host": "127.0.0.1",
    "smtp_username": "sender",
    "smtp_password": "smtp-password",
    "smtp_sender": "codes@maker.example",
    "s3_endpoint_url": "http://127.0.0.1",
    "s3_bucket": "photos",
    "s3_access_key_id": "access-key",
    "s3_secret_access_key": "secret-access-key",
}
