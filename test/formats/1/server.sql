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
);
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
INSERT INTO public.accounts VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '792f61ea8b7c155a0586e096b38068b56ffc26c3b6fe0ef9a09b9a87e89c8934', '\x96daa0ad46f510215cac1b8545644135a5dd029a3080a3b58f27fd7f793ecbc8bd1f2aaf1f6aefd3e4e5f22a193a820c', '\x61a7cfc7378a15aa4e9b7a378bdec0a2ff0dc91bb8ba98cadc6df67ce7418082cd04c9b455ed86cf3f0f619acd1bf965765857f8ec033ba305545773', 'bb9f3aea4b', 1800579808513, 10, 1801962208513, 0, 1799370208513031, '[{"kept": 0, "epoch": 1799370208513}]', 1799370208513);
INSERT INTO public.devices VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '65459e65-b329-475f-95ac-67f59bd0c66b', '2f787fafb3dabcdb6ab635b949998e0626705e9326f97182755bc742d4679cd1', 'other', 'active', 1, 1799370208523, 1799370208523);
INSERT INTO public.files VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '61164643-d8d2-4511-98d5-7b9fae4f26ab', NULL, 0);
INSERT INTO public.installation VALUES (true, 'development', '\x6afe81f7843e00ca99e8fd170c9d2456965320dd44763a8e4c0bfcc05f7fb9d77f847441658389dd39fa9e6d799a02d850c2a2f269d9f7b66de4a0cc', 23122);
INSERT INTO public.kysely_migration VALUES ('001-first-release', '2027-01-08T01:03:27.890Z');
INSERT INTO public.kysely_migration VALUES ('002-notice-restores', '2027-01-08T01:03:27.894Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.rate_limits VALUES ('b91ab762beadcf73532c2a9d7f5fb89e923dcca70b1101aad1267f08d9053f76', 1, 1799373808232);
INSERT INTO public.rate_limits VALUES ('91ded0e3e9c78077943abdd2ecf341302f66f8bf4add0b0a62a4af589b758d34', 1, 1799373808486);
INSERT INTO public.receipts VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', 'dfd7dc88-d738-4257-b027-0b613c65e3db', '65459e65-b329-475f-95ac-67f59bd0c66b', 1799370208513006);
INSERT INTO public.receipts VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '09994153-c83c-474c-a3f9-68924db31fd3', '65459e65-b329-475f-95ac-67f59bd0c66b', 1799370208513008);
INSERT INTO public.receipts VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '6c8a1833-4830-406c-83b1-ea4c431b6f13', '65459e65-b329-475f-95ac-67f59bd0c66b', 1799370208513010);
INSERT INTO public.receipts VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '62bb1400-7694-45d6-865d-f6c1f684d3eb', '65459e65-b329-475f-95ac-67f59bd0c66b', 1799370208513012);
INSERT INTO public.receipts VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', 'f9d73ed3-e049-4077-9162-d0b64e56fc39', '65459e65-b329-475f-95ac-67f59bd0c66b', 1799370208513018);
INSERT INTO public.receipts VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', 'f5e8e99a-2cad-4478-babc-dc65637b3ae7', '65459e65-b329-475f-95ac-67f59bd0c66b', 1799370208513020);
INSERT INTO public.receipts VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '1aac0228-c37d-4b5f-be41-446e640aec7e', '65459e65-b329-475f-95ac-67f59bd0c66b', 1799370208513022);
INSERT INTO public.receipts VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', 'b827327f-6bec-4490-b00a-17cccc871dd4', '65459e65-b329-475f-95ac-67f59bd0c66b', 1799370208513024);
INSERT INTO public.receipts VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '096ce4bf-f69a-4a1b-b1a1-4466d9023300', '65459e65-b329-475f-95ac-67f59bd0c66b', 1799370208513026);
INSERT INTO public.receipts VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '4b27e4b7-34c1-404d-9bc9-e646a4f3a3f1', '65459e65-b329-475f-95ac-67f59bd0c66b', 1799370208513028);
INSERT INTO public.receipts VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', 'f58a0870-035c-48e8-96ce-d840bcef0778', '65459e65-b329-475f-95ac-67f59bd0c66b', 1799370208513030);
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', 'cb575a03-9e81-52f4-a93a-0c7b847e7596', 'settings', 1799370208513001, 0, '{}', '\x0d54b6001c870b79031efac3bd6e41c3915d3cd8221749b8f7b062694e82b035a817422ae27498b107b5324b9730343f8531d7a875cde0f91d897e49fd0f9cfffd3d987bb6a891dffadb9101bb48962b9aec12051eb2afc375b0199ef59828e763b9bcda6d62010daff3bff145ffd54db1f47a18baeb990d8f46db457a0569b6165f2f8b6b88e7e89420017c449e3a2302bea0193b4056a368279f1057bd83a389e3a8414d788bb3712d7d');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', 'fec8edf6-c584-5045-9daa-997961348035', 'page', 1799370208513002, 0, '{}', '\xba1c9194abb6d2a697fb822d75ce2f23690db8616a9b76227f99e737d28994671b73791323a46ce7397e28b8c8bc0afedae26624adbc710c46338184f69454c1d3c948f2670e67c53a7589fd48dcb5529255648258db6f73173f35f5de0ea582244ec73aee79820778b3c9b9d19afd1fafa21a66331555eb716d5a2e6cb3b42b568f9f519f3e16cc062e1efaf21e5ba1a33cbd21947fff2c125d0617f114b9c1c492dd3886a6e13087b61d0fb91689');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '3757f8af-a744-5441-b843-47a07b488beb', 'category', 1799370208513003, 0, '{}', '\x7184c225f688dc5e5e74dfa53b6028b6b1bfd5c5ed08b3bc8b81171e2deca7c904bb09558d30891e64819aacff92989c4519dc2d2447526e555d2776c3486e3d6a4b602d8826eecf0422f8de930e501eb6f777425a2d2cf4f4f4130d6da12f46a4126c2d02baecd751a02a1138fcc4c9fa93b71637095b569c');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '01e3be96-c133-5607-9d4a-9637508e5060', 'category', 1799370208513004, 0, '{}', '\xc393c6d3318ef87707eeeb7fde541581d1bbc057461d87bcb62a35089779b2993674d565f4405bb4e296feb89a63e19aa8d4ddb819d8a87a3210a4a0a1a26b79f1beb13cbaa6f257ad5232a48cf19570f68fbcfae58b1c54e6f69dc615422d6a3654bec122d6560decd3d08b7d3e8eda5e61ef7cc1f7ca33dfd4764acc2c3cbeb73057c0a74dfa');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', 'b56cac58-9ce8-49ae-b393-9e90e36c960b', 'client', 1799370208513005, 1799370208513005, '{}', '\x80575705ebbacf4b03ccaf00b82101edf2e54fe8b81a5dc7e2079d9e534dc98c33412c427a4ebf47de5c9a8a9c1a30f9a21e32dc0b8df45472c09581e11c0043a3def96283d30c4e2298cc542c44490b5ddfad47c292d8a27afda45a4f4ee3f8e7453b114c2e5d49402423440048e716dee4875ca270bf46a66a4e48a8cbd900037a2fc329218e000fac392d2931120ae1669a73ffa43932cfb023c0c21fc5b25259ab21b22f6990758c998467cd284c14ce4e0e42cf3e899fd22bf47c62eeab06e5c9277e861e830bc0ce28d9d529acc4fe3034f553f4558a6397a8c2df155fc38426a5e7c009b1584ae28577baeafff398203e787d17c0ebdbbae34e87cf409b6f8874ba75411c713bb05496b73df2be6eb4ea932e71ed776ab29ad6c7f12ce4c0e544bdfea7bda87e280e8201de29ee79f5fb');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '9a793cff-c93b-4d18-a4e0-81e2672f9ac2', 'entry', 1799370208513007, 1799370208513007, '{b56cac58-9ce8-49ae-b393-9e90e36c960b/entry}', '\x322a438c21f9411739bd3fec6539a4632be955a483fc307fa3a2a19733f042e1fc2cc06d21dcd75be53a17fe4737c563038aa16c1dc473acde26d9458ae5907c822072edc97b6f4da10d542580694da052a3f15b5115e32661913ff9c7079da3b209ef4fb0cef7399b4cfd54707de9bd902055a54fbcbe7c9f07797496a72dfec8fcd2ce98e2ec9767cb0e136a2a82ae1fc71ca63885cfe6fc3235bef5bd9f4658c560890d286cc8f12d59096679686745d438b79f19ab6b37d3f74b7c15f24b7088bc45d9436018e1ec646505b9a03abcb9f9bf9576cddd669aab8d0edd492007f6e603195332fe36c539cfe6b3a194000e704bb69bf247d94bf6918f42e71ef6ec7acbd0d81d426bb1c616ef5469471b72c1abb9628e75d19757baf778b83724ece2');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', 'd4e16374-e5ae-449f-a4f5-2c73032f90df', 'meeting', 1799370208513014, 1799370208513014, '{b56cac58-9ce8-49ae-b393-9e90e36c960b/meeting}', '\xff6e609274c5ded4c3fbdc118ab50549418d93ba87ab17036a09da6268149b586d801c34a383baa549b262f4b1e296d6f0f4dcffc5fc8b00c8f02a810dfa2b7f1411040d9ef94ab0f4efcf04571c622ff295b09fd7e1940a275030eb5bd9952753c061fd670246c35dbb43fb33521da395dffa3dc1707e16be4c0e4732124d33f0e34b0fb2511f055d9ad98a0bb13552f89d2be5e2ccc148ae09d7129c89a9e84f4e05068fc001741b4a5c0bae22f3bae0d59454163c404e82b1c60ff13fe730207c7099414affbff06775f2c48361da4ffecf1f2bc22a23bee6255f5411179bf3429a1a84a8326279912267308ea6488edfdb148775a1a46e50773a3735240ee9a89f98354eb75c51e71f2336bfbc755ea3396ff4588f6e8cdee174628f109117f8973fc2a61096dbc8301e693625c1789d6d67347e2c35a87aa39f860ea14352cbf6dda7f27d1ba1cce0931d50204937ae85c84a26f30b01faded177fb7fccfbe56900842c9a29c36dc5cdaaac203355ade9403f745448f617c7e7fc4c7b83b434af2c2070bc62970a5daf8df5386c137f3db50d4be4fb9f61785a1f3dd6f58245c130be7e4d5996776e2153deebec0bb0270b8d9426b935c23875aaaf3f63e3891d985823d8b0559e6e5200c0c79d29bcb41f5583d83b67874184a837ccf39ea31a1b2ccbe8f20e5ee4873a27a61613605d93bbd2f7185d0c780adc49e0e7ed24aa4c4117eb19');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', 'ef48b8fc-7e00-444b-bce5-4462fca3184e', 'series', 1799370208513011, 1799370208513011, '{b56cac58-9ce8-49ae-b393-9e90e36c960b/series}', '\xce6443a293ecec011277dbbb972924a3cb3410040a1c580803b711696d025f1084d3828cdbcd5cc32a90a784bfec5ace462239dda552337c843cd97207185e21794c9905189cebe3c31c4946a4b0ac64190a0759935325dc2379e7a4056e3ade1a0a70ea8df7a552d0034304d49cafcb5bef06d06cb3030a3f78b812bb33d7630fc2a415f7f15aba4dd734bed3d072444d3c2afdbd4f927880b43f9c883a1de854ff5b0bf9576f5a3f6b6ffc18c711fcb21521369c7e2d5813f54e43b5321a11abdff42785ed4ec86fe1923f7eb5ec24459511ea2edaa7dfb33606c61f6fe06ef4214b70a8ac6c95be6c4edb6eab8655cbbfe42dd8fae16d6db6e512a45726df0009ab5042c004018d6f6223cb3cc30b2d7f5c10e0ef562c4285896be1b5ac06ff29ef4dc8149d40dd7f36056fa44bdcb4434d9da015e4a0248189d486e5ef94a8d12294a695fefe83dd8f4d7c12bb6788908e67eae57a472aee21ca22927767883a1940ab303c0b6f9595ce9bd897a84841311930c474cb31b8dcd4442c4592d2ef7fb2c785687adcb1f3a312b2d8f0cb47a18b00f90a1a18e76b4887078614f3a414fcf73b3520a4a06a98faf488d72b672bf2b1b4c9adfc8b149d760509398202b9a557487c73');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '69b337dd-d675-4f22-969a-5998458bf5a2', 'package', 1799370208513013, 1799370208513013, '{b56cac58-9ce8-49ae-b393-9e90e36c960b/package}', '\x10de0d0aa53078a303a21866e0bf170e5f58874068b70bc50508dd2729946c0b9fcd880bb5e892b84d1ab969873e967ffc9d7dd7e91b299d87c718b48920fa1e2c05f778991fee3d49431f65dc361c9ab0f249454a71696b0d06ff0395b1bae8824bb617d2945657abcaa94c95687fb744c1d6bb920e29b3304280a8161dfbe6bf62e354e9ee179fb71aca198772d1e71cfa129fde49b5fce220858349b287361fb3dea98b346071648e19f2a98c7cea58af7161e0e6e82ff908bb281f4f7388e9e21c6da5259969df626d3f4428f271072fde8b73a0cebd7589932c36b724ad880a6b46d02f15d9ff2871e55a11f0a1edb5e84fdcb43ee80d85540fc6fb1ba6a6feb83af6058838d6bedb869676a0ba24511af3800af6');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '54353392-7e59-5a52-96d0-27de31e82f82', 'meeting', 1799370208513015, 1799370208513015, '{b56cac58-9ce8-49ae-b393-9e90e36c960b/meeting,ef48b8fc-7e00-444b-bce5-4462fca3184e/meeting}', '\xa1a829ecc3744e8d10fa0e13fcaf26941570300f3dbbd0888b0d81c40801120087f04a23ea22afd0939efed33cf7976a7a0a2a0cab30ecd47a23cd8203ab7e4408f97530a0c7d12e9ba5a2fdd304c48d2a356a5744c6f0b4b3fc8bd60585fe795b4932f08da251b0bb09e6a379918befadcd4a52cf9cdac1bc200ff6fe352df66f847c39688cf7d2b670e1bd3f6e8f7e8b6bea78e43d570989381319186162f21e07f1bcf3031bbb9d78a9d17def018913eef2bcf7017b788754c619981adc751b34a5f8eb2cda02250e0bf0fbba8637c6337c740152db43525bce2f098b3684a33d31b0cb4c0f70ea010230a574bc674cb4c9fd43064c8dda935fc4ea5f79bcfd60c11b29881ab62d78cf899e106b4cd155a9c667f37c5c56d5e499b549faf4b67f772a5e6821fe594e6d99cf394eed9f80c832983529305034921995c60d69e9a421afa7dafe1c4a84541b86f7a8f457e5c0f1a65cb94cc84eb7cefc1b7c8f7b6a82ced141599b635a256612ba70e26cf5a83316289237a591aaf3fac09a576553bc93709292549fd896733548278e172ef949bb38145d6a4eff284a5357840652af8290e5a2878f57a0605acdd05f93c1dd51594dff6b2e27e39b6d693a34c4c593919b9eed28fdc84adfd08d76b73c843087da62d1298a2b50e7a05db515bd4e9366f7d052506cf4b6b320aac8af6d20a7fd186199ad213e739aadb5a8ddd3a2e590f7c2c05514c02729581dd14626a93be27a48f8af296a3f07f3cb24d1be3da8589e10c900031dc5c7b17f8b7d7c2cb57d1f399a3ce77f1647f25150a8');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '54cf5390-603a-5ea6-8a58-edf62603f11f', 'meeting', 1799370208513016, 1799370208513016, '{b56cac58-9ce8-49ae-b393-9e90e36c960b/meeting,ef48b8fc-7e00-444b-bce5-4462fca3184e/meeting}', '\x9e6e6f375aba8c79856b37214aec3fa2b67caed930d621e466cefc4ea22cf73b1f941d345372269439bce6380520a0e831212d410178d51de3e1de44a6e318001ad923b8c155e7d97b5586c17e5f98de23ac6793b5d3b1ec55d1383f968fadd76c882b632d2e59e125bb2de8d7a1a3092e57cd8a5ffece81a8cb1ade8401baaccc7d10deeed2a375b6c4839dd8ce76a187965e110fb9476fb4f5291c128f0182e68592d65c354982eaaf37f14da6997c84b213a2ed8cb9aff1ab66d28df3e3b38fb28ffb0f8cc5d88674b1c4583f22070c4b072ed4bb7f3aff8a881be53d3cd9e43256047ce31e380a254a5fd6fb48a1518b1408e04a234d23f9e49bb1c9dde3413e435ae9649b7068bc94a43080c67f5c60a00327a8ae2930be03c420dc7d230338b7265fdc23988221ba2c0c97fb4e99d6aea50dd1ba8f3da2873b9557f3fcf6f4d0f8efdebdd1b596eacfb6db156757fffe654bb0a371107704510198948fa4663400b2e3d1ee6d8b3a05b050ac7f3e5a57bfce7c456b02111ebfd9f2b2b49be4552632b8589c931302aaa6d3bfd5d6a370ef41b8947a94fcb7ae386639779eb576fbe9dad1cd64320eacb993b08d1f9752bd61d544fa1c40246011bb4fe5448277c8f38ba11848fdfa4e0defe0008ee73ffe366f9c6745dc388be85a559cadc08b8eebf6cfa42f475e9631935afa44ea38375d817db61f44619665e092a0f651960161f52fc11857f9399fd8f982566f872ce439fd77efdbfb96fb80711b75f4a958e1cc5d8fd5a7becddbb46a14e47440e88bfb7d88a72a343cbecb9e39');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', 'a59a780c-f69a-50ac-9092-0225764e1909', 'meeting', 1799370208513017, 1799370208513017, '{b56cac58-9ce8-49ae-b393-9e90e36c960b/meeting,ef48b8fc-7e00-444b-bce5-4462fca3184e/meeting}', '\x95572651ad0ef59a9833e3832dc186ead94df3b6fc8c9d2ee864f8dfc0900d2e3588221f81bbc3920b23c9fd95e105a4270c73347054d4fc81112c256761e936ead85a0f26938fe1038f07f8cddd9ea57c9e7b0dede861cc48faaa4a033ed4f4190e37ce219235adb6e989f0f5d983cf7eeb262e8e21c62a62fa7b436261127ae1e31f252c65956eb3bb6cac32d1a8dee4aeecf09a5fbfd5adaa72f2b5e2eae4ada3a00e532889d9ae0f6ba52fbcf01c5ff2342f5f489bcbc0a67f0dc995f022b5b568f5dc44f7f39a1ae95f0d6303d8b0d188a46e3f5e6d81af5fc64a38ec8929cae686ecadd0159bc21d7d630eedd4e56a876ba78775122464a99ef005e43731a743776d9b1c61c0daa8429bc699a86aa533d7affbaf929e95ece181911b3c7896eff583df53bd8355dcc3e230c522451b42b866811feb0a780f10fcaf3c0303b5f5f2646d9dde5e3759f4def9422a83ea9c45517339594a6fd8a93a55b942d5bf48c1a79f87515979f93558b8b9907a5a59b2f1b87bfd23991d6932e63e46d296a53465e185ca4856beba03acb41e2cfc29c819ef92ca4abe91ff669e1a802d4c3fdb76fb98b58fd1671fd945a9776d6de467a2fb7b18606e4cae931554e6474467c2d015e29942027caf5589fb9e28246680cadc6ad20f65b0172b9407599de2f968397ec6d2073770f102401ea5df33f4764acf566146495707408026c262a0f28dbbe3b44ed4bd27d87f9e7b79573e72474850d358337e98dc69965a139190d11b038b19814dd12563649368a07f29ae3c383fff6ac70c519123c09386');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '499883d1-2e35-4cd4-a8be-e13d5bad3a2b', 'expense', 1799370208513019, 1799370208513019, '{3757f8af-a744-5441-b843-47a07b488beb/expense}', '\x32717de53d2eccbe1ff0070346c952a7f8194d0a733dc294209ed20b4f060cd5f50116701e6904958f3081a0f8c5afd9eac040188e33b7cfddf9dacb0a54e7af80d9f11488928e127c49d355ae37314e200eabfb5484afc4810db5daa7c32db36a1ebef10936b6d09c7e67ab589cb7fc0164ef918a5abe611e5017d017f5c36793dfd6bcfbf2caead988343bb740d71f7216ee707523ee1f77936bc75039ddfb995c89fcbe378171686378528cba7c581c8d9642e188ee3378');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', 'b2ae3400-4035-4d61-bd8b-4846e1825dc6', 'inquiry', 1799370208513021, 1799370208513021, '{}', '\x4e7ab5a21ddf37e404f909f92baf73502fadb0a12b1c66d03f0aa8de6ae0a4de479c5d899e963044008e458606675545d51a4116ae455184695ba91c4d57d2e0a82d02498d476589c17a1b6983149315fc193f2e16ae2b65ff519bbad39b56d11804ed7966016e97a4ada4cf981a54f1e43c4f99aaddb375b74ed499a44a0509e087d79db6533153224f27e56a2808bc80b45d10d2764494cfeb9beac045b54e51d69df25c4aa12af39020968386b7906076a0698bbb8d507feda02b59893849191b81858b01d1adc84a2645212f18ae78d4ebb4');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '0fe5156a-f704-43c0-b1fb-8a1066f40bc8', 'draft', 1799370208513023, 1799370208513023, '{9a793cff-c93b-4d18-a4e0-81e2672f9ac2/draft,b56cac58-9ce8-49ae-b393-9e90e36c960b/draft}', '\xa81def3969b8c8462b66047e7df919df2c2cbabb9a117348ef82583d16d0aa211779e28ed53994ccb194154bbf86b82de3089c3067fdfdb9cfde40ecc03b3e71a670b89a341c0a2dfd3ce9c1f32d4a6e649eb3db59a34272473c20d7a9f3d4c53f6bd3f268bb2c48b2ea8cf77d2da30c33f6492b66cbd5b2ab7b917cd4040d1a9276223cadd8c0f528b6e580e56dffce02cd6df4200b7d7f2ac3b3e58c9c04ed0761e81d9ce8139e10184f1a04bf5862847b28ac983412a0aec82b8b4bead84496849b19fbdf313d51aea102d1e73fb67cfc6a82968f4c559447e7ca97d64801a9dfb2901a3682729aab3903c0c019ef0189fa61a5ad56cc8d6b9ed44460b75141137a6605d663c31c4198c2e349f992042283dc37a79d71044ee02ba4f58fc036099349dd18e18ed08428681fa0b766b2fc4106d4d7ec3cd4d657058517b76061df23337626ecb49826b00669986831c234ae13060d46cbe30a8a3a36c08624382719cd553d8d432694f280f6a1');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '07120cc0-6188-4f67-8618-a696ef89bd26', 'timeOff', 1799370208513025, 1799370208513025, '{}', '\x4ca80214341bc6c623905bc502568a88d187894480f918ce984c6cd30dd40e16dcac62e99bd919dd60908fd387f6c7b18b5d17bc279f8555d8b1e3a30e01266c0031547af7b6f467151c9e2350d689e158388281410ae5d2585cbb02c731027c99a840b5158d9aeb084b7022610d9902017f6f5535a4c46ea7fb3585fef7501398ff41c1c8');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '55e7c76c-878f-5fce-a56d-f9f2206a9ff6', 'dismissal', 1799370208513027, 1799370208513027, '{}', '\xc6052d5b8f225ed2bd996edb761cedd1bd5f33969d5b76fc6f6966b97156ea26a9355e03a4ffc24219e4a0a739783b629d18df07d8022ad92052520f26bdba403eff438a28ff69114d7d39a85fe8862902ffb7a1292ddcec705b');
INSERT INTO public.records VALUES ('c09c8ac2-2af8-4bcb-9fc5-8ced935c2568', '61164643-d8d2-4511-98d5-7b9fae4f26ab', 'attachment', 1799370208513031, 1799370208513031, '{9a793cff-c93b-4d18-a4e0-81e2672f9ac2/attachment}', '\x033b0bf98591078558fedc6f4281cd9dec0afa0d990e68c8bbf167c7015214a0cb502d2d374536b2013ec0e0a3b8d011d90d7c7109048371441a9a260e4831dec61f51f841505b9adf9dff2169490b8fe061a3e22b4dd5e818742f33cfe96b8be31958e66f0581a312b2fee21235642c2954d4e6f97988f8524c51ecb0d0657973e4d7092416cb0a1f4aa65c37e8616dfbb8716a1b9eac6e86832f591ae794a3c6a4425aa5f1218d13d165852f03a5da45cb19f5c3d99d215ed55011f0dc623183ff4ca81e04eec0534ec2839c7aab7e7f221196d48e905032352e5a89971e81a9274068cbcd6ef2f823e785a02ecaa3e45da3a25138fd180dbcb46b4ac6d6e446767452b39a1fadecc00c8dbf762172561b83cfd8fb2a5959d4194ab0c0b4c8bee89e7a60f7174aed7a4de403439ea5c1a74785bdc4b07b9f75bb10a3');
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
