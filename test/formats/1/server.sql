SELECT pg_catalog.set_config('search_path', '', false);
CREATE FUNCTION public.refuse_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$ begin raise exception 'staff_log is append-only'; end $$;
CREATE TABLE public.accounts (
    id uuid NOT NULL,
    email_digest text NOT NULL,
    email bytea NOT NULL,
    wrapped_key bytea NOT NULL,
    slug text NOT NULL,
    access_until bigint NOT NULL,
    credits_monthly integer NOT NULL,
    credits_monthly_reset_at bigint NOT NULL,
    credits_purchased integer NOT NULL,
    revision bigint NOT NULL,
    epochs jsonb NOT NULL,
    created_at bigint NOT NULL,
    CONSTRAINT accounts_credits_monthly_check CHECK ((credits_monthly >= 0)),
    CONSTRAINT accounts_credits_purchased_check CHECK ((credits_purchased >= 0))
);
CREATE TABLE public.analysis_jobs (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    state text NOT NULL,
    pool text NOT NULL,
    period bigint NOT NULL,
    entry_ids uuid[] NOT NULL,
    lines bytea,
    deadline bigint NOT NULL
);
CREATE TABLE public.codes (
    key text NOT NULL,
    digest text NOT NULL,
    tries integer NOT NULL,
    sent_at bigint NOT NULL
);
CREATE TABLE public.credit_ledger (
    line bigint NOT NULL,
    account_id uuid NOT NULL,
    at bigint NOT NULL,
    pool text NOT NULL,
    change integer NOT NULL,
    cause text NOT NULL
);
ALTER TABLE public.credit_ledger ALTER COLUMN line ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.credit_ledger_line_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.devices (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    token_digest text NOT NULL,
    platform text NOT NULL,
    state text NOT NULL,
    last_request bigint DEFAULT 0 NOT NULL,
    signed_in_at bigint NOT NULL,
    last_seen_at bigint NOT NULL
);
CREATE TABLE public.files (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    extract_at bigint,
    extract_tries integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.installation (
    single boolean DEFAULT true NOT NULL,
    environment text NOT NULL,
    digest_key bytea NOT NULL,
    known_oid oid DEFAULT 'public.installation'::regclass NOT NULL,
    CONSTRAINT installation_single_check CHECK (single)
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.purchases (
    store text NOT NULL,
    transaction_id text NOT NULL,
    account_id uuid,
    access_added bigint DEFAULT 0 NOT NULL,
    credits_added integer DEFAULT 0 NOT NULL,
    refunded boolean DEFAULT false NOT NULL
);
CREATE TABLE public.rate_limits (
    key text NOT NULL,
    hits integer NOT NULL,
    reset_at bigint NOT NULL
);
CREATE TABLE public.receipts (
    account_id uuid NOT NULL,
    item_id uuid NOT NULL,
    device_id uuid NOT NULL,
    revision bigint NOT NULL
);
CREATE TABLE public.records (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    kind text NOT NULL,
    revision bigint NOT NULL,
    written_at bigint NOT NULL,
    links text[] NOT NULL,
    content bytea
)
WITH (toast_tuple_target='8160');
ALTER TABLE ONLY public.records ALTER COLUMN content SET STORAGE EXTERNAL;
CREATE TABLE public.staff (
    name text NOT NULL,
    secret_digest text NOT NULL,
    active boolean NOT NULL
);
CREATE TABLE public.staff_log (
    line integer NOT NULL,
    at bigint NOT NULL,
    staff text NOT NULL,
    action text NOT NULL,
    account_id uuid,
    details text NOT NULL,
    reason text NOT NULL,
    allowed boolean NOT NULL,
    digest text NOT NULL
);
CREATE TABLE public.wiped_tokens (
    token_digest text NOT NULL
);
INSERT INTO public.accounts VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '891344d5cc6bfca5c365a4673f9240ce6063715d3de85e9e1d04c4819ed90d8e', '\xbc17d9085da2b868a985af7b9c04968f91675cb9dcc9c8f9ce8dbae0996b383e6beae97b3626a25a5d2d46ae6a3a4058', '\xf242023535df18b8c167ae6d444d20afe02837bc97d3e11d34533c15c8069f4f27211c4f40d19ed402a045a88099509cab7e032b78a427efb0065f4e', 'dd755715ab', 1800585117903, 10, 1801967517903, 0, 1799375517903031, '[{"kept": 0, "epoch": 1799375517903}]', 1799375517903);
INSERT INTO public.devices VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '009c3adc-19e6-4013-aaab-c9f044de04ed', '6a7d6adae450d2b5ab97ac28e2b75592773befa215b42d3a2f4ce64c61ca6689', 'other', 'active', 1, 1799375517916, 1799375517916);
INSERT INTO public.files VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '402cd5fe-ae27-4c77-92f8-c55dcd679f32', NULL, 0);
INSERT INTO public.installation VALUES (true, 'development', '\xf50f7c8bf92b941d4477f242f5a77b0fd6a997001e43c281bd3e2f3011a2387c4582c784c20421b326f3539f6690ae064dee34dbbb50947195354bb8', 367717);
INSERT INTO public.kysely_migration VALUES ('001-first-release', '2027-01-08T02:31:57.191Z');
INSERT INTO public.kysely_migration VALUES ('002-notice-restores', '2027-01-08T02:31:57.194Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.rate_limits VALUES ('1187dbc9833117c044c43128840b745ff45a268ddb287ab98f072b9df611312b', 1, 1799379117647);
INSERT INTO public.rate_limits VALUES ('cad80fc571ac576ab03aa049882c465242b66079d9e946e3cd14d9a388785316', 1, 1799379117887);
INSERT INTO public.receipts VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', 'ac18e881-6470-4a1b-b847-9f8d2feee886', '009c3adc-19e6-4013-aaab-c9f044de04ed', 1799375517903006);
INSERT INTO public.receipts VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', 'f7b6fb2d-1b4a-42b1-95c5-549b0c23621a', '009c3adc-19e6-4013-aaab-c9f044de04ed', 1799375517903008);
INSERT INTO public.receipts VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', 'ca54cf50-6505-4838-b8e0-5a7893fde2ea', '009c3adc-19e6-4013-aaab-c9f044de04ed', 1799375517903010);
INSERT INTO public.receipts VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '6c5de214-94d9-4011-9233-747509c3655f', '009c3adc-19e6-4013-aaab-c9f044de04ed', 1799375517903012);
INSERT INTO public.receipts VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', 'c87632ee-8927-4c78-b9de-34b895a76a7d', '009c3adc-19e6-4013-aaab-c9f044de04ed', 1799375517903018);
INSERT INTO public.receipts VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', 'e303c2df-7031-4e0d-a1ef-cb8b90c5cc7f', '009c3adc-19e6-4013-aaab-c9f044de04ed', 1799375517903020);
INSERT INTO public.receipts VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '6d106bdf-73e0-4522-a422-da768181f6e6', '009c3adc-19e6-4013-aaab-c9f044de04ed', 1799375517903022);
INSERT INTO public.receipts VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '30c001fe-be37-4271-8b12-6ad5fc9f795a', '009c3adc-19e6-4013-aaab-c9f044de04ed', 1799375517903024);
INSERT INTO public.receipts VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', 'c79b9e01-84a3-41a0-8109-c5e452f5cfe9', '009c3adc-19e6-4013-aaab-c9f044de04ed', 1799375517903026);
INSERT INTO public.receipts VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', 'a71da5af-3a7d-4d5e-a49b-10e0991b3831', '009c3adc-19e6-4013-aaab-c9f044de04ed', 1799375517903028);
INSERT INTO public.receipts VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '9db5a356-6b9a-4642-95e3-fbd0c49a90c9', '009c3adc-19e6-4013-aaab-c9f044de04ed', 1799375517903030);
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', 'cb575a03-9e81-52f4-a93a-0c7b847e7596', 'settings', 1799375517903001, 0, '{}', '\xcda9a5914f000bf56f4c0da9c5030e099250a6ff1c383f9b59a25547668c9ea31df90a7c3928ea03a79d273f10654238d01746f0bdd50131cda17d8255f90f26745f4fe5043449b9e2c1b9a58e6c9c0fabf72764e046f078299200f6017d56b3aea4dcac1700db819bef40fcfbb96f4398b8ce8ef18396384d582003aeedd81f787e00b5a2de2dde8b0c7a8fb016e8215cb66d7a7944d123c2674ab74a5cf61f87b6f488cecc927a42ffd8');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', 'fec8edf6-c584-5045-9daa-997961348035', 'page', 1799375517903002, 0, '{}', '\x39a65d12cef041b8b53a75828ba37d6be6bc216fb139d620adfed21a7c3cde83183c52c1bf464a022741c3df3f0b45aa68f82f67ccf875434ee5cc1ec4f884e5b0d358e66f3313c23bf2e1d35b39da7d407c64e3ec8f22a23e34ca263beb88ad4f9623f197fb3bebc118761b97d25d7c71468262c938b4de2981388c5479057deaa717c6ec38d6a8c2b131f6dc3ec2c953db71b0e781f755d8831e60d68a52e62be1fa5d05f85d7785b9be263d5adb');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '3757f8af-a744-5441-b843-47a07b488beb', 'category', 1799375517903003, 0, '{}', '\x711d7f866bcc3d044f2d66759e139101b246c82343a28c6be240b39eb9f4a8a3e22323c46e14de53b4b9fb59369e3788df7cf760bc4f8b7f852945ea7d623021e11dd7d58450b5311ab7830c58b180680c34805d307f7b12886e04bf0a825544efa361ca9cb6458f9bc15cca1e0ace5e84f673bcb89b3d1c81');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '01e3be96-c133-5607-9d4a-9637508e5060', 'category', 1799375517903004, 0, '{}', '\x9f5f7dfe14b38460cdb54f5b5a02813bc99eb5e17fada675f1edc1efa2cbdf253c6b3e8e7b188ff26007f0da630c87395301e95337809614a5273fde36d0c9ebfa0a3dc4437ab92f9270110278f8d51eef35c170a301e235fe64d8b51b49d04a7199d4e6a5e1d56883bdef2304970e66993108a9f0cd56bf1f0321618f1e5983242946781be32c');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '1e72169a-656f-40d0-8af4-27ae61dc8a99', 'client', 1799375517903005, 1799375517903005, '{}', '\xf6661a3fe21f42dc5750f4d75e95b37e256569c59d9b53ec15dbb79df7c2a35cf4bf1e7dc590dbec006d80acf470ccccd667492adfcd8f025cbe4bd8e6e9e0a060813f9b3bc4e5839d8d13267c22099b74d4c0dc4634bd96d418a1e0313ca72c3507b0abcdd4e2d4a4c1ba0de0e14b6413d2a7ee16632056824cc94b4b5fa4c4d4f3e9d91a5b417c9d25b495060db7798591b726619f980150afaaf988005b774dba8b67f89190635e11d9e94b36a2b6822d690fe7e0b9e7e2289c3b6d9ab19420c4fd7080c2a45877df58aa05d312accced35899ce0ae2e2681f0e7707454982f3b92019964ee85ee62ff7d83ae6dee58fcc0888b3e7f92e1db6b532a550c0fce284277bf1fcaffc0eafdf0e345435472210c77f8912b00268e5d0165b448c651e9472a81afd595d3b8b326104544f3edd08603');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '9126eba9-a614-4128-bb00-e27e08d37cd3', 'entry', 1799375517903007, 1799375517903007, '{1e72169a-656f-40d0-8af4-27ae61dc8a99/entry}', '\x5a8d5b37b56d67f9ec5a48afbcd18b51f2cab9dd098804b30d808ab0d309c8d350062bd321e2198ed0fd21d3f3f4fbb901a8301d93e2a1ac5175f36fd9b68fb08543e76ea3f6c13331a3b4eeb00745151b499e80b3af94a7fdc5dee3063674eb4c46614a073f031345e7cc716e0a68fecd91969791158687f3a66a19bc26e22ba8bdda6832849839d5e276fcc0e852e5bb3aede52facf27d65b846f366249d1999e2571f002d19f465619c082753469c7b83bab821401d1bcee030f89d1bc56ce9de16e5c140333c959c8eb7510d9fb19392c60eb5d0f1f40af83684acf580043c930254dae49bafca6ba1fe2ad230338643bab0d77f177989068574f1e727d1d00ab1f333fa13774c3c1facbfb392153ca7f8eec6c9c0500ec2239fb17c2226ffcb40');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '554421e5-7eb3-482d-8550-2667859d8433', 'meeting', 1799375517903014, 1799375517903014, '{1e72169a-656f-40d0-8af4-27ae61dc8a99/meeting}', '\x12176ec4a560bd677f94224b4535a2fb95acea25b9bd04cbd26fcb973799f3ebd944d782aea49e141545238770297832cb771c50ebadf01eb4f751f93562479000890ddf710235f2c1143580fa89d1c09451dc27744cdb33d511c87ebfccc0e4a76cc60b84aa9c34518284cc7d9f3be5b311ffbdffb6eea5a0c7a184abc67cf9fcf4f8cb5ce3560c6534944c2c3cd6872d2199f31b784757aa62d1b74ffb977085cfce0e26acb1a62c23a4c7e526d44bcb31bfd35c1e6963985ba53203ba820d4b2b8a4e8ede64328f627c87a33e513428347b01d73f64a6edfd940f8becd9f7a064fb1a30770ef28800742260a69fdc910be5ab9041ce993f607ac4a503b63f59be6f25099d1e1a0fbfecda968c6e7d4822be5aa1edb1c8df1eb0da2251a668efb560200c8b3aa8b29e0e0b950ab1b495eb4cee457dffb67453145ee5446f3c06cdf938aabb7476dd90be3d065f6f83a1c3fd7e017058ce18adcdb01b50fefa182bd2981157cefb70450584bb32f03d6c4e885e6ccfe8a9e22f2810f77395f6b102d75241b84ee6a8db1ad1a380fdf881877fe36f09ff74728230561616416a8184673aa1d5d270b06c88b4fb72f2a76c9b3cc8d24043d80975e584d6a3474dd8f1dfa27805302b51ecb48747890a5b2b5bea541e0ad000302debcc0251db87209d15930189cbfd4319a804c2a3f23419539dcba10a33ec39885b1067fb9a5213cd4547e8d54ba7');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', 'e2ea0519-e890-4a5c-89ef-4974bce339d5', 'series', 1799375517903011, 1799375517903011, '{1e72169a-656f-40d0-8af4-27ae61dc8a99/series}', '\x5969594677a47490868d91d774aa17f18a71c7aa2d77397ae20cf1f9819e799e038feddfb0422e1b913843ff8047f5009b63ac166bcfb7e3d2089517e1c56621f6c6b86148883b35808abcabd5eadbc2d0d90b1da16f768cd0cd6f5ac38b222d6e851b7975635b3d1710136d555629c75ba20e92b4b5c1ffb477cbed8c3ef8ca626103397a9a56eba556845b28dffaa42af203d85051772363b69c995d172092442b216b41836bb5acf08dc9df3244152702f16ac620a51d08d18d1e35a6ccb482cef22e8f6d7538dce79ed3ff28a6929d9acc2b4d44cba9ab4129dee643162601d7ea874d50263e77fd1a00806773b3fefa360e8bbdf09d3c8ef8043c31fc3f6ceda5bde8aec00c0ed01542057d9de2f4497ca01115dde17be6398f854744405a3c7abc3828f8eb4183004f39cdc6459a4a05348bc8d3988152bbba3ea77abd2af569878348e1caecfea6c7ba8f91f2e61f94a503e6a980d791549bc4f67a6e5b2e3374844bb6b8c20482d49338cc9e2b46532dc4a68eae2003a623f9db97dca6c612f98b123cb9c77fd1b26632d6d7b38398315b22376cc5e80e638421b3aac8e173bb60cb2b2164807ee7fb762ac46c871aad98f193f73986ad491fadbf34ef039a5a389e7de8');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '9eccdd67-5ce8-4a47-9d62-2f86acb7bbb4', 'package', 1799375517903013, 1799375517903013, '{1e72169a-656f-40d0-8af4-27ae61dc8a99/package}', '\x3ae9d7c3ee87a508c9312c1fe19bfe42cd79246b81be0320099eafe810f8800720ee8f79b3cb5aa6da85986aa65b7f7075173a996cdbc50ec4230e7ffda07fb3e2aeb22a1fc8af007e2fad190f7c12474e3f45ad6c0b8652cda17a08c3273de7e32d427c6cf2918fde979cd4cf928ca886871ba9d41ef14ed16ffbb4c7a12e59ce1f9aba9a973769b102ccda4472bdae4e68f2d23fdc82d62d7101811981a109d06fdc0a9c537059856317bdf4f31d9a7ed6731414ecc1db0ffebcf525ba14165f2011669d68ddae411cf9e7f7b76bf3a0591fe8875e6a4ad977661c898a53528fbf4305bf0d8d41e783b35904584614a5a4af94ed3fd1c4bde62b0e8b71217912d8ff8b174dde6cf4decebcf657e3befe911b093ec73f');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '14954c14-ef14-53e0-b0d2-ae275fddedf3', 'meeting', 1799375517903015, 1799375517903015, '{1e72169a-656f-40d0-8af4-27ae61dc8a99/meeting,e2ea0519-e890-4a5c-89ef-4974bce339d5/meeting}', '\xa91bf17ad0a0460d7bb677cfba0ef660a8d190a082f1675c54dfd187a57e5539cb7552bcde0670881c26846fca7413f64c18f158b5e9a954cafa5536b3e1e7eecf706880daf1dcf8842731ed0f3b5a9730a7d7732377f6d6152e95848026ab1d27e02e74ad5d259a85666db4e20e564cc6856ac1fcf093a0bd245f396e3ce5af7cd189c4cdc6fd7e10659baa3c061ebab1b8cc11f7d8aac6c7f1ec25ce2b296da36bbe4b45d35cabb2e2e7942dac4f89c92d02ea3c5c9d49c105b8cd834defb6a9083fcfb5a4d7f88e6943840dc246d8d7caaabd5ec1053804a8b7d8aa49191a8f2ed82a6ccfcf80d25a53a196c12557f2a969fc0940ec737425acbdd80d536d3bda6c6b7d63132c41f2a9ad344e5b15f57808112f198de4027e0fdd5eeeaec17dd3709bcc2ce5d137000a508773822f14c99b4fc054e86cd5c1f86b57498dbe57dda654c3ec73022b99341483151f036bf5d5bf229766d78472f3534e687f0b8aeea2d98c13fea70928130aab28ed08fd9220fbff0511b10a76c92f5489e86e337d82821a2c36998520fd01ae2811b965d7e8bb3f0b65fd858e5db4ba0e98aab94708dbc46819c74f1fa0dba676a47811ecdc01080ffce62fc89538f93834bb3894a5aa6b2f1512723205aa4a77ef4950e01e38a570046a420209581dd677780a60b9b7333c289accfebe86b2a0133b6c28219d7d139c001ec593a7deeddb3efc885a474305c4063498e7ad1ccf4db82c6c840aaf3499655ff7ed3ae43d353371ecdb49b04bb77b1545f4ec4fd8415b0131f9359c4002b5b463cfd336e23cd3');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '2eec3fc6-857a-5b30-9f56-0c88669301cd', 'meeting', 1799375517903016, 1799375517903016, '{1e72169a-656f-40d0-8af4-27ae61dc8a99/meeting,e2ea0519-e890-4a5c-89ef-4974bce339d5/meeting}', '\x62fd72c82a190bdb53845e4c2157636f5f4adab7998e8a723fb9ca58b925978d90b151c57c5ac52ba895c09d195b40ad7aff149f50dc25782504c30b692de004c4e91173f23cd26c20558677afd8dc4a91eebb9870cae7fe626dda03a44114eb4c8ff43b486b299864d78747449b8fc1ee1cc8abb3a3d36611699de2085b0a2e52fa187f97a6b61cd8f89062de73b50e1297b2109782dbb5eb8da4f57d6e853057ed5cc549b0be81d7ae76e16c8d84e96444e06b20cd8ca0e875a31beb7bfa6a1bf5d878abdfb5fabfda5e7d39093f990af0f54be0aff3484ae696a2b926e46ab6063cc077ce2552d28600ef198f841d1f7bb5ece7fa8f8436a17f34a353f16f274453cb277c43742fecef2314ac7ef9f256b4c102704c03d9b8266c5debb167289f06ede6840c91a03ace5b0663bede00eb00f1412d622ba44343be1c30d73893fa374511217cb0e7ff9a7282c62cf4b9135bf7705c31d89c3cf57e6e1e3c8e9a9a8f31251c03d0ed5159ddd48f2cc3287784b4e09d7fd1e1e6a4efb6cc68336c823258d8002ef3bc7b10debbdb07020a88ed6ea25544421eb34cf4932a6077a04be8858cb435965436a7caa974aeb85e38b4851cd3c359313e112a70a0572c90234cdb7e336e638a524335849c1433bd84a231d741eade293cc0b29aaa03740937c182feb98bef21ce221d3b86c2c07871bbf96ed421f1f0e254affcef17765e370c471c67f243a02cd7dac3a7f64b23d264cd83219bafaf1b33f19d502b93465f235e9e321cf3a31ff09c790d3248bd9e34df00d2a37a8e86fa4d04a29164');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '32c76b04-6f40-51a6-99de-eba3bedd19cb', 'meeting', 1799375517903017, 1799375517903017, '{1e72169a-656f-40d0-8af4-27ae61dc8a99/meeting,e2ea0519-e890-4a5c-89ef-4974bce339d5/meeting}', '\x6d586f097cb0b974bb6f7e0d4cbea9640f83794c56aaba0b6008e482ae02bd165ae28868cb22420e6fc286b61a29910ad6b38bfaaa5c5fdba07728a40a68c5cb40332f8172e8c0c39000487851e3559eaa0f3c317b6ee4f304b10a7e4f640e318a1ae3368740a51d9a4c8dbcfeebe44c08069fd9758ffe2618f9e7afcb279789b6f681b6ed6833be5798a2bc6e8d1104a1a32fd402aa05f50ad60763d49f5dff73b30ea264d30d646d6651001a28ebbca48e82037458151227776806d46aed7d8b938cf509feb92d2379195b061d07d55c568283ee1a9ea091cc8ee05983270a9f3f1dacc7974de96bcd2d3e4e9ad4db8984d5f0d18b1ee2babab1eace67c0e70331dc26954f07a6a464fb0804c4c1ea8c5d2da9e2e0cb06323af9623892b4e143db8f70d1e9a69cbef7fbf430e4e96e3140ea6e6d16c78f0ae712613556b3fcc708fec250433b7d0861ea13d8c3b28a6e15428a367fb2cc9a8b1776acdd31c7a9910945b02746cd9550ee7d38919092b44835cf925c2b0c0f3107d79dab722dfd715f166a53707d2610344c3bc919ce73ad9868ea76ba8c1ee4bc681533dc7553bb0ea70aa476af7a269a94a64b3dd371339f11ee8f55ca82eff7d5b0ff00a158a0b0612d47788294471c7d62fbc91959aad987d0a4eaf494b6d033dffae6ee5b442a0482fe19f12b4deca144f18620f59eea42063e67d8661bb413bfebb448491c0f0193d7b30c2f714cfc8e89e14e01e744f2970b849d3457c8e9c2aa87828d3fa865e63491489af12f313c1a8a89dbaebfee48afd17a33c4c12a393a7971');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '480c7b48-da34-4634-b2ba-e510f8c65e71', 'expense', 1799375517903019, 1799375517903019, '{3757f8af-a744-5441-b843-47a07b488beb/expense}', '\x7a76c97c108859b7e34c576e90071c89b7591146b6399bacc069a559fc82ad3b1265f09bbb4d20251afd4ade7277b59fee22a4c54cf197bb25f9efbb44a70bfe778a774c4653cc70b46a177ef07b366ea9af5c98539eae9b52df6fc9b707761bd8701e64317269e723b68f615ae95d4649312d8a2184af309e9385f43353f58749e44bb4765903853651f657acbbf5916d2c8bd280fbb26094af2dd0a31b8ac5de67f34f53de803c6c975f9ec9fea190826394e61b2f11dc64');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '8c842cc5-bf21-479d-9612-2f12a9e5dbd5', 'inquiry', 1799375517903021, 1799375517903021, '{}', '\x0d869993daa01ffbcdfe9a4cf43517198bf3f21d4798990a858467ddebe03cd2c56e91108a66d472fca1fbb45b7242b22bb7b545971d8e6b13d4055944e0eed1e55fa9ba8e1feb7c556d9a74f48eb5faf4230aac5f7d67709ea0f23211a251de159a6fff7a269d9d60d3066e3a601f6ad71218e428a1781e7e5ff38b98d5678964d6ba2c37e63d2b7b5e4849a6d3b2236fbaffc19320585eb54035e45b1e6086a241633e30f4b1b475b3e962d74c344c5d33c937dd714ae84561dca21c7f026678386b3a3056217c0c43d38f9b26950449095f93');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '6625c6bc-9636-4d19-9683-9f4d75607173', 'draft', 1799375517903023, 1799375517903023, '{9126eba9-a614-4128-bb00-e27e08d37cd3/draft,1e72169a-656f-40d0-8af4-27ae61dc8a99/draft}', '\x9cb8fecd7f7dd1f202bccb7678505e5c499859149794e5e433faac704431470b86376ea3e71b5af3c679a785101560258f04e6d8ec4b87aaffbb43ea50e12a625853ce4410163aa86eb867a2c8dd9b4722b5a143bc71b2fcc218c40fcdbe679c346092309ce2e3b7f4cf6ed3858ae79ced2131df2baaa430aa561d7e2e2e7e69eca524769a71d674503673ebb08590a07d68a2d242a4e75980920638542f9d6116aeb1979e5fd9e128e7d793783e6c4d279bd73d6bf055133f1f32f82ad0a6d2acdd3b7d8e54692f275f8108ae2496750e819001125b1c187948d48544fd1e7a2bf5cd3bcbb5ebe078233183709bc070ae2e79c81fcf84efaae06fdd8eac2095389d399fc5c81dd5529b48a45f770a223888cf57202d6cf7e5b0acaf0f028efca0be2da4c39704386305e9f69415b0d39256a5811e7143b06710a643a80ca27e97304e6a807bc8bf6143d41693e99843e72e1758c5d83abe3c95efcf205977e9d5afa69b9e3b83717ba0465ccf3a');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '8b7ee657-81bc-45e5-902b-8445b6867dbf', 'timeOff', 1799375517903025, 1799375517903025, '{}', '\x3bc908789971fd6fefc7952a71552f4d513dc5fd004f8470a7ccd2ea5cf25908ac39b943f4b35e24340e122f1e85a207f07d7dc9e869e060413d34680a786494fb33b3319843480986e4752c3f4b89694268061d8777d17ad02b76c16e1e4ef6e879ea61a7dfd424ab3cc2415798b43447b071600b693dd217ef08b2f3ac16ea9fa3543ebb');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '55e7c76c-878f-5fce-a56d-f9f2206a9ff6', 'dismissal', 1799375517903027, 1799375517903027, '{}', '\x07ebb3830f7d03eda02c1c6b618198441b0101afbb78152c52d54d5db42e8780ceea52ab156c9bcbb17aa26f1b06d96f56c4dd66ba0cc51a5486c2204622e1e4b31fd8ba0fc2b8abba4a033bb406d0fd129a9b8da659751c78db');
INSERT INTO public.records VALUES ('bfd73b26-9e4e-441b-abfe-a4532a6dd445', '402cd5fe-ae27-4c77-92f8-c55dcd679f32', 'attachment', 1799375517903031, 1799375517903031, '{9126eba9-a614-4128-bb00-e27e08d37cd3/attachment}', '\x78ace65f8f221ecc8db57718335af15f887a6d8526e0cb1c381aed8502a4b31cb8ca88fe7078a103dde7ef4d6cee66b616f730b5ca5b6ab86d992a4432ce1498377a82d34503af5ebfea6d810319ccb264a2367e02c042d83801ae783cb6c209350ee663ef0387b948477624b9638ed3038f96613ad8ab3977365c3bfa3323b862adad2a5e017d862c541ef58659a776a6c50b383468209a03240b1cd70131ebde76cead400c5c5d84ddfb5be3db5d3602639958686798f3c17c7bd12aca372f45fe181ddd2172ccbe38005e69088ed80154ef3a2b11b9d5946ca8606d29f115ac18cd29eae0e38e630382f9d9b63952f77876d702e81fc89c6ea1c1186d87cf6ca573740c1c717e456e8265263f956a9111e396e084cd44d4ec186a2ab2129e745d5eaa82ce871d1ffab9afa1e1bcf60d8f762e8f57aa4832bcb40544');
SELECT pg_catalog.setval('public.credit_ledger_line_seq', 1, false);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_email_digest_key UNIQUE (email_digest);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_slug_key UNIQUE (slug);
ALTER TABLE ONLY public.analysis_jobs
    ADD CONSTRAINT analysis_jobs_pkey PRIMARY KEY (account_id, id);
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT codes_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.credit_ledger
    ADD CONSTRAINT credit_ledger_pkey PRIMARY KEY (line);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (account_id, id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_token_digest_key UNIQUE (token_digest);
ALTER TABLE ONLY public.files
    ADD CONSTRAINT files_pkey PRIMARY KEY (account_id, id);
ALTER TABLE ONLY public.installation
    ADD CONSTRAINT installation_pkey PRIMARY KEY (single);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_pkey PRIMARY KEY (store, transaction_id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.receipts
    ADD CONSTRAINT receipts_pkey PRIMARY KEY (account_id, item_id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_pkey PRIMARY KEY (account_id, id);
ALTER TABLE ONLY public.staff_log
    ADD CONSTRAINT staff_log_pkey PRIMARY KEY (line);
ALTER TABLE ONLY public.staff
    ADD CONSTRAINT staff_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.wiped_tokens
    ADD CONSTRAINT wiped_tokens_pkey PRIMARY KEY (token_digest);
CREATE INDEX analysis_jobs_open ON public.analysis_jobs USING btree (deadline) WHERE ((state = 'running'::text) OR (lines IS NOT NULL));
CREATE INDEX credit_ledger_by_account ON public.credit_ledger USING btree (account_id);
CREATE INDEX files_to_extract ON public.files USING btree (extract_at) WHERE (extract_at IS NOT NULL);
CREATE INDEX receipts_by_revision ON public.receipts USING btree (account_id, device_id, revision);
CREATE INDEX records_by_link ON public.records USING gin (links) WITH (fastupdate=off);
CREATE INDEX records_by_revision ON public.records USING btree (account_id, revision);
CREATE INDEX staff_log_by_account ON public.staff_log USING btree (account_id);
CREATE TRIGGER staff_log_append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.staff_log FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
ALTER TABLE ONLY public.analysis_jobs
    ADD CONSTRAINT analysis_jobs_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.credit_ledger
    ADD CONSTRAINT credit_ledger_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.files
    ADD CONSTRAINT files_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
